import { upsertAttacks } from '../../src/data/attackWrites';
import { listDrafts, upsertDraft } from '../../src/data/drafts';
import { createEditDraft, createNewDraft, updateDraft } from '../../src/domain/logging/draft';
import { createTemperature } from '../../src/domain/temperature';
import { parseIsoTime } from '../../src/domain/time/zonedTime';
import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { saveAttack } from '../../src/services/attacks/saveAttack';
import { buildAttack } from '../support/builders';
import { createTestServices } from '../support/device';

const NEW_DRAFT = updateDraft(createNewDraft('new', parseIsoTime('2026-01-18T12:00:00Z')), {
  zones: ['nose'],
});

function buildWatchAttack(overrides = {}) {
  return buildAttack({
    source: 'watch',
    incomplete: true,
    watchRevision: 1,
    zones: ['hands', 'feet'],
    colors: [],
    ...overrides,
  });
}

/** Edits `attack` with `changes`, after `concurrentChanges` have reached its row. */
async function saveEdit(attack, changes, concurrentChanges = {}) {
  const { device, services } = await createTestServices({ attacks: [attack] });
  const draft = updateDraft(createEditDraft(attack), changes);
  await device.runSql((sql) => upsertAttacks(sql, [{ ...attack, ...concurrentChanges }]));
  await saveAttack(services, draft);
  const [savedAttack] = await device.listAttacks();
  return savedAttack;
}

describe('a new attack', () => {
  test('is stored once when its draft is saved twice', async () => {
    const { device, services } = await createTestServices();

    await Promise.all([saveAttack(services, NEW_DRAFT), saveAttack(services, NEW_DRAFT)]);

    expect(await device.listAttacks()).toHaveLength(1);
  });

  test('is not stored when its draft cannot be deleted', async () => {
    const { device, services } = await createTestServices();
    await device.runSql((sql) => upsertDraft(sql, NEW_DRAFT));
    device.failStatements(/DELETE FROM app_state/);

    await expect(saveAttack(services, NEW_DRAFT)).rejects.toThrow('disk is full');

    expect(await device.listAttacks()).toEqual([]);
  });

  test('keeps its draft when the insert fails', async () => {
    const { device, services } = await createTestServices();
    await device.runSql((sql) => upsertDraft(sql, NEW_DRAFT));
    device.failStatements(/INSERT INTO attacks/);

    await expect(saveAttack(services, NEW_DRAFT)).rejects.toThrow('disk is full');

    expect(await device.runSql(listDrafts)).toEqual([NEW_DRAFT]);
  });

  test('requests a capture when a temperature source exists', async () => {
    const temperatureSource = { getHourlyTemp: jest.fn() };
    const { device, services } = await createTestServices({ dependencies: { temperatureSource } });

    await saveAttack(services, NEW_DRAFT);

    expect(await device.listAttacks()).toMatchObject([{ temperature: { status: 'pending' } }]);
  });
});

describe('an edit', () => {
  test('changes only the edited field and updatedAtMs', async () => {
    const attack = buildAttack({
      startedAt: '2026-01-10T08:30:17.250+09:00',
      severity: 3,
      temperature: createTemperature('manual', { tempC: -3.5 }),
    });

    expect(await saveEdit(attack, { severity: 0 })).toEqual({
      ...attack,
      severity: 0,
      updatedAtMs: Date.parse('2026-01-18T12:00:00Z'),
    });
  });

  test('keeps a temperature that was captured while the form was open', async () => {
    const temperature = createTemperature('captured', { tempC: 2 });

    const savedAttack = await saveEdit(buildAttack(), { severity: 5 }, { temperature });

    expect(savedAttack.temperature).toEqual(temperature);
  });

  test('keeps a watch revision of a field that the user did not change', async () => {
    const savedAttack = await saveEdit(buildWatchAttack(), { notes: 'Bus' }, { severity: 8 });

    expect(savedAttack).toMatchObject({ notes: 'Bus', severity: 8 });
  });

  test('overrides a watch revision of a field that the user changed', async () => {
    const savedAttack = await saveEdit(buildWatchAttack(), { severity: 3 }, { severity: 8 });

    expect(savedAttack.severity).toBe(3);
  });

  test('closes the attack to further watch revisions', async () => {
    const savedAttack = await saveEdit(buildWatchAttack(), { severity: 3 });

    expect(savedAttack.watchRevision).toBeNull();
  });

  test('does not restore an attack that was deleted while the form was open', async () => {
    const attack = buildAttack();
    const { device, services } = await createTestServices({ attacks: [attack] });
    await deleteAttack(services, attack.id);

    const outcome = await saveAttack(services, createEditDraft(attack));

    expect(outcome).toBe('deleted');
    expect(await device.listAttacks()).toEqual([]);
  });
});

describe('an incomplete entry', () => {
  test('stays incomplete without a specific zone', async () => {
    const savedAttack = await saveEdit(buildWatchAttack(), { colors: ['white'] });

    expect(savedAttack).toMatchObject({ incomplete: true, zones: ['hands', 'feet'] });
  });

  test('is completed by a digit, which replaces the coarse zone of its group', async () => {
    const zones = ['left_thumb', 'hands', 'feet'];

    const savedAttack = await saveEdit(buildWatchAttack(), { zones });

    expect(savedAttack).toMatchObject({ incomplete: false, zones: ['left_thumb', 'feet'] });
  });
});
