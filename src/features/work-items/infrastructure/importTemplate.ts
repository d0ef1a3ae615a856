import { t } from 'i18next';

import { formatCsv } from '../../../shared/domain/csv';

interface TemplateRow {
  /** Unit, sub-unit and item. */
  names: string[];
  stakes: string[];
  code: string;
  process: string;
}

export function getTemplateHeader(): TemplateRow {
  return {
    names: [t('workItems.levels.unit'), t('workItems.levels.subunit'), t('workItems.levels.item')],
    stakes: [t('workItemImport.columns.start'), t('workItemImport.columns.end')],
    code: t('workItemImport.columns.code'),
    process: t('workItemImport.columns.process'),
  };
}

export function listTemplateRows(): TemplateRow[] {
  const words = t('workItemImport.template', { returnObjects: true });
  return [
    {
      names: [words.subgrade, words.earthworks, words.fill],
      stakes: ['K0+000', 'K1+200'],
      code: 'A01',
      process: t('workProcesses.starters.processes.embankmentFill.name'),
    },
    { names: ['', '', words.cutting], stakes: ['K1+200', 'K2+050'], code: 'A02', process: '' },
    {
      names: [words.bridge, words.piers, words.caps],
      stakes: ['ZK2+050', 'ZK2+380'],
      code: 'B01',
      process: '',
    },
  ];
}

export function createTemplateCsv(): string {
  const rows = [getTemplateHeader(), ...listTemplateRows()];
  return formatCsv(rows.map(row => [...row.names, ...row.stakes, row.code, row.process]));
}
