import { findCycleCandidates } from './ancestrySearch';

type ParentRow = [id: string, sireId: string | null, damId: string | null];

function listCandidateIds(...rows: ParentRow[]) {
  const parentsById = new Map(rows.map(([id, sireId, damId]) => [id, { sireId, damId }]));
  return [...findCycleCandidates(parentsById).keys()];
}

describe('findCycleCandidates', () => {
  it('does not report inbreeding', () => {
    expect(listCandidateIds(['foal', 'sire', 'dam'], ['dam', 'sire', null])).toEqual([]);
  });

  it('reports a horse that is its own sire', () => {
    expect(listCandidateIds(['sire', 'sire', null])).toEqual(['sire']);
  });

  it('reports a cycle without its descendants', () => {
    const ids = listCandidateIds(['foal', 'sire', null], ['sire', null, 'dam'], ['dam', 'sire', null]);

    expect(ids).toEqual(['sire', 'dam']);
  });

  it('does not overflow the stack on 50,000 generations', () => {
    const parentsById = new Map(
      Array.from({ length: 50_000 }, (_, index) => [`${index}`, { sireId: `${index + 1}`, damId: null }]),
    );

    expect(findCycleCandidates(parentsById).size).toBe(0);
  });
});
