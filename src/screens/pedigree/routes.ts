export type PedigreeRoutes = {
  Pedigree: { horseId: string };
  MatingPlanner: { mareId?: string; stallionId?: string };
  GeneticTestsEditor: { horseId: string };
};
