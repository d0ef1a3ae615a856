import { useTodoQuery } from './useTodoQuery';

export function useTodoCount(): number {
  return useTodoQuery().data?.items.length ?? 0;
}
