import type { ImportChoices, ImportPreview } from '@/models/importer/importPreview';

export interface ChoicesProps {
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

export interface ReviewSectionProps extends ChoicesProps {
  preview: ImportPreview;
}
