import { createStoredIdentity, previewFile } from '@test/factories/importer';

const HEADER = 'Name,Sex,Born,Dam';

describe('linkParents', () => {
  it('links a parent listed after its offspring', async () => {
    const { horses } = await previewFile(`${HEADER}\nAmber,Mare,2020,BELLA\nBella,Mare,2010`);

    expect(horses[0]?.damId).toBe('row-3');
  });

  it('links to the stored horse when the parent row is a duplicate of it', async () => {
    const { horses } = await previewFile(`${HEADER}\nAmber,Mare,2020,Bella\nBella,Mare`, {
      storedHorses: [createStoredIdentity()],
    });

    expect(horses[0]?.damId).toBe('stored-1');
  });

  it('does not link to a row that the user leaves out', async () => {
    const { horses } = await previewFile(`${HEADER}\nAmber,Mare,2020,Bella\nBella,Mare`, {
      choices: { isIncludedByRowNumber: { 3: false } },
    });

    expect(horses).toMatchObject([{ damId: null, damName: 'Bella' }]);
  });

  it.each([
    ['parentAmbiguous', 'Bella,Mare,2010\nBella,Mare,2005'],
    ['parentSex', 'Bella,Gelding,2010'],
    ['parentNotOlder', 'Bella,Mare,2020'],
    ['parentCycle', 'Bella,Mare,,Clover\nClover,Mare,,Amber'],
  ])('keeps the name as text and reports %s', async (kind, lines) => {
    const { rows } = await previewFile(`${HEADER}\nAmber,Mare,2020,Bella\n${lines}`);

    expect(rows[0]).toMatchObject({ horse: { damId: null, damName: 'Bella' }, problems: [{ kind, value: 'Bella' }] });
  });

  it('does not link a horse to itself', async () => {
    expect((await previewFile(`${HEADER}\nBella,Mare,,Bella`)).horses[0]?.damId).toBeNull();
  });

  it('keeps a link that leads into a cycle without being part of it', async () => {
    const { horses } = await previewFile(`${HEADER}\nAmber,Mare,,Bella\nBella,Mare,,Clover\nClover,Mare,,Bella`);

    expect(horses.map(({ damId }) => damId)).toEqual(['row-3', null, null]);
  });
});
