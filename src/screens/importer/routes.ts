export type ImporterRoutes = {
  HorseImport: undefined;
};
