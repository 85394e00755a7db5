export const FORMAT_3 = "ALTER TABLE run ADD deletedHidPowder INTEGER NOT NULL DEFAULT 0;";
