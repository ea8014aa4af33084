/** For a WHERE over `inspections`: true of a report once a correction of it has been signed. */
export const IS_REPLACED = `EXISTS (SELECT 1 FROM chains
  WHERE chains.inspection_id = inspections.id AND chains.replaced_at NOT NULL)`;
