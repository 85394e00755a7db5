export const MIXED_RECIPE = `
  UPDATE session SET recipeName = 'mixed' WHERE recipeMixed;
  ALTER TABLE session DROP recipeMixed;
`;
