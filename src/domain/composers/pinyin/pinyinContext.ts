import { BOUNDARY_CONTEXT_ID } from '../conversion/searchLattice';

const WORD_CONTEXT_ID = 1;
const FINAL_PARTICLE_CONTEXT_ID = 2;
const FINAL_PARTICLE = /^[吗吧呢啊呀嘛啦呗]$/;
const MISPLACED_PARTICLE_COST = 30;

export function getPinyinContextId(word: string): number {
  return FINAL_PARTICLE.test(word) ? FINAL_PARTICLE_CONTEXT_ID : WORD_CONTEXT_ID;
}

/** A final particle rarely has a word after it, which tells 把 from 吧 and 妈 from 吗. */
export function getPinyinConnectionCost(previousContextId: number, nextContextId: number): number {
  return previousContextId === FINAL_PARTICLE_CONTEXT_ID && nextContextId !== BOUNDARY_CONTEXT_ID
    ? MISPLACED_PARTICLE_COST
    : 0;
}
