import type { ApiSchemas } from '../../../shared/domain/models';

export type ImportReport = ApiSchemas['ImportReport'];
export type ImportNode = ApiSchemas['ImportNode'];
export type ImportError = ApiSchemas['ImportError'];

export function isAdjusted(node: ImportNode): boolean {
  return node.adjustments.length > 0;
}

export function countImportNodes(
  nodes: ImportNode[],
): Record<'new' | 'existing' | 'adjusted', number> {
  const newCount = nodes.filter(node => node.isNew).length;
  return {
    new: newCount,
    existing: nodes.length - newCount,
    adjusted: nodes.filter(isAdjusted).length,
  };
}

export function listAncestorNames(nodes: ImportNode[], { parentIndex }: ImportNode): string[] {
  const parent = parentIndex === null ? undefined : nodes[parentIndex];
  return parent ? [...listAncestorNames(nodes, parent), parent.name] : [];
}
