export const FORMAT_2 = `
  -- Copies of what History filters runs by, so that one index holds a gun with its run's facts.
  ALTER TABLE session ADD runEndedAt INTEGER;
  ALTER TABLE session ADD runGroupId TEXT;
  ALTER TABLE session ADD runNeedsWeight INTEGER;
  DROP INDEX sessionByDevice;
  UPDATE session SET (runEndedAt, runGroupId, runNeedsWeight) =
    (SELECT endedAt, groupId, needsWeight FROM run WHERE run.id = runId);
  CREATE TRIGGER sessionCopiesRun AFTER INSERT ON session BEGIN
    UPDATE session SET (runEndedAt, runGroupId, runNeedsWeight) =
      (SELECT endedAt, groupId, needsWeight FROM run WHERE run.id = new.runId) WHERE id = new.id;
  END;
  CREATE TRIGGER sessionsFollowRun AFTER UPDATE OF endedAt, groupId, needsWeight ON run BEGIN
    UPDATE session SET (runEndedAt, runGroupId, runNeedsWeight) =
      (new.endedAt, new.groupId, new.needsWeight) WHERE runId = new.id;
  END;
  CREATE INDEX sessionByEnd ON session (deviceId, runEndedAt, runId);
  CREATE INDEX sessionUnweighedByEnd ON session (deviceId, runEndedAt, runId) WHERE runNeedsWeight;
  CREATE INDEX sessionByGroup ON session (deviceId, runGroupId, runEndedAt, runId)
    WHERE runGroupId NOT NULL;
  CREATE INDEX sessionUnweighedByGroup ON session (deviceId, runGroupId, runEndedAt, runId)
    WHERE runNeedsWeight;

  -- Each gun's one preferred preset becomes a list.
  UPDATE setting SET value = (
    SELECT json_group_object(gun.key, json_array(gun.value)) FROM json_each(setting.value) AS gun
  ) WHERE name = 'presets';
`;
