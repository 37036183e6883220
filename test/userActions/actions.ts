import { isCoveringOpen } from '@/models/breeding/covering';
import { addCalendarDays, type Instant, type IsoDate } from '@/models/dates';
import { listMilestones } from '@/models/foaling/milestones';
import { closeCovering, confirmCovering, undoCoveringOutcome } from '@/storage/repositories/breeding/coveringOutcomes';
import { deleteCovering, saveCovering } from '@/storage/repositories/breeding/coverings';
import { deleteBatchTreatment, saveBatchTreatment } from '@/storage/repositories/care/batchTreatments';
import { completeDueItem, moveDueItem, reopenDueItem, skipDueItem } from '@/storage/repositories/care/dueItems';
import { deleteHealthRecord, saveHealthRecord } from '@/storage/repositories/care/healthRecords';
import { removePlanItem, savePlanItem } from '@/storage/repositories/care/planItems';
import { startFoalPlan } from '@/storage/repositories/care/syncPlans';
import { finishFoaling } from '@/storage/repositories/foaling/finishFoaling';
import { getFoaling } from '@/storage/repositories/foaling/foalingQueries';
import {
  deleteFoaling,
  setFoalCount,
  startFoaling,
  updateBirth,
  updateMilestone,
} from '@/storage/repositories/foaling/foalings';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { archiveHorse, saveHorse, unarchiveHorse } from '@/storage/repositories/horses/horses';
import { cancelContract, deleteContract, setFoalStatus } from '@/storage/repositories/sales/contracts';
import { deleteMareExam, getMareExamInput, saveMareExam } from '@/storage/repositories/season/mareExams';

import { formatTestFoalName, insertCovering, insertFinishedFoaling, insertHeat } from '../factories/breeding';
import { createTreatment, insertHealthRecord } from '../factories/care';
import { insertFoal } from '../factories/horses';
import { insertContract, insertDeposit } from '../factories/sales';
import { insertExam } from '../factories/season';
import type { TestDevice } from '../testDevice';
import type { StableRows } from './stableRows';

/** The random choices of one action. Each action passes only values that its form would accept. */
interface ActionContext extends TestDevice {
  rows: StableRows;
  /** Selects the action's row, modulo the row count. */
  rowIndex: number;
  /** Selects one of two variants of the action. */
  isVariant: boolean;
  date: IsoDate;
  /** A time on `date`. */
  time: Instant;
}

type Action = (context: ActionContext) => Promise<unknown>;

/** Returns a factory of actions on one of the rows of `listRows`. Without a row, the action does nothing. */
function createActionFactory<Row>(listRows: (rows: StableRows) => Row[]) {
  return (runAction: (row: Row, context: ActionContext) => Promise<unknown>): Action =>
    async (context) => {
      const rows = listRows(context.rows);
      const row = rows[context.rowIndex % rows.length];
      if (row) await runAction(row, context);
    };
}

const createHorseAction = createActionFactory(({ horses }) => horses);
const createMareAction = createActionFactory(({ horses }) =>
  horses.filter(({ sex, isFoal }) => sex === 'mare' && !isFoal),
);
const createFoalAction = createActionFactory(({ horses }) => horses.filter(({ isFoal }) => isFoal));
const createCoveringAction = createActionFactory(({ coverings }) => coverings);
const createOpenCoveringAction = createActionFactory(({ coverings }) => coverings.filter(isCoveringOpen));
const createExamAction = createActionFactory(({ mareExams }) => mareExams);
const createFoalingAction = createActionFactory(({ foalings }) => foalings);
const createBirthAction = createActionFactory(({ births }) => births);
const createRecordAction = createActionFactory(({ healthRecords }) => healthRecords);
const createBatchAction = createActionFactory(({ healthRecords }) =>
  healthRecords.flatMap(({ batchId }) => batchId ?? []),
);
const createPlanItemAction = createActionFactory(({ planItems }) =>
  planItems.filter(({ state }) => state !== 'suspended' && state !== 'removed'),
);
const createContractAction = createActionFactory(({ contracts }) => contracts);

const HORSE_ACTIONS = {
  addFoal: createHorseAction(({ id }, { database, date }) => insertFoal(database, { damId: id, birthDate: date })),
  editBirthDate: createHorseAction((horse, { database, date }) =>
    saveHorse(database, { ...horse, birthDate: date }, horse.id),
  ),
  editSex: createHorseAction((horse, { database, isVariant }) =>
    saveHorse(database, { ...horse, sex: isVariant ? 'mare' : 'gelding' }, horse.id),
  ),
  archiveHorse: createHorseAction(({ id }, { database, date }) =>
    archiveHorse(database, id, { archiveDate: date, archiveReason: 'sold' }),
  ),
  unarchiveHorse: createHorseAction(({ id }, { database }) => unarchiveHorse(database, id)),
  deleteHorse: createHorseAction(({ id }, { database, services }) => deleteHorse(database, services, id)),
};

const BREEDING_ACTIONS = {
  addHeat: createHorseAction(({ id }, { database, date }) => insertHeat(database, id, date)),
  addCovering: createMareAction(({ id }, { database, date }) =>
    insertCovering(database, { mareId: id, date, method: 'natural' }),
  ),
  repeatCovering: createCoveringAction(({ mareId, date }, { database }) =>
    insertCovering(database, { mareId, date: addCalendarDays(date, 2), method: 'aiFresh' }),
  ),
  moveCovering: createCoveringAction((covering, { database, date }) =>
    saveCovering(database, { ...covering, date }, covering.id),
  ),
  changeToTransfer: createCoveringAction((covering, { database }) =>
    saveCovering(
      database,
      { ...covering, method: 'embryoTransfer', donorMareName: 'Luna', embryoAgeDays: 8 },
      covering.id,
    ),
  ),
  confirmCovering: createOpenCoveringAction(({ id }, { database, date }) =>
    confirmCovering(database, { coveringId: id, confirmedDate: date, otherPregnancyOutcome: 'pregnancyLoss' }),
  ),
  closeCovering: createOpenCoveringAction(({ id, confirmedDate }, { database, date }) =>
    closeCovering(database, {
      coveringId: id,
      closeReason: confirmedDate ? 'pregnancyLoss' : 'notPregnant',
      date,
      note: '',
    }),
  ),
  undoOutcome: createCoveringAction(({ id }, { database }) => undoCoveringOutcome(database, id)),
  deleteCovering: createCoveringAction(({ id }, { database }) => deleteCovering(database, id)),
  addExam: createMareAction(({ id }, { database, date, isVariant }) =>
    insertExam(database, id, date, {
      embryoCount: Number(isVariant),
      recordsOutcome: true,
      nextCheckDate: addCalendarDays(date, 2),
    }),
  ),
  moveExam: createExamAction(async ({ id }, { database, date, isVariant }) => {
    const input = { ...(await getMareExamInput(database, id)), date, nextCheckDate: isVariant ? date : null };
    await saveMareExam(database, input, { examId: id, nextCheckTitle: 'Mare check' });
  }),
  deleteExam: createExamAction(({ id }, { database }) => deleteMareExam(database, id)),
};

const FOALING_ACTIONS = {
  startFoaling: createOpenCoveringAction(({ id }, { database, time, isVariant }) =>
    startFoaling(database, id, isVariant ? time : undefined),
  ),
  recordWholeFoaling: createOpenCoveringAction(({ id }, { database, isVariant }) =>
    database.write((session) =>
      insertFinishedFoaling(session, id, [{}, { outcome: isVariant ? 'stillborn' : 'live' }]),
    ),
  ),
  setFoalCount: createFoalingAction(({ id }, { database, isVariant }) => setFoalCount(database, id, isVariant ? 2 : 1)),
  setBirthTime: createBirthAction(({ id }, { database, time }) =>
    updateBirth(database, id, { bornAt: time, sex: 'mare' }),
  ),
  recordMilestone: createFoalingAction(async ({ id }, { database, time, isVariant }) => {
    const milestone = listMilestones(await getFoaling(database, id)).at(isVariant ? 0 : -1);
    if (milestone) await updateMilestone(database, milestone, { occurredAt: time });
  }),
  finishFoaling: createFoalingAction(({ id }, { database }) => finishFoaling(database, id, formatTestFoalName)),
  deleteFoaling: createFoalingAction(({ id }, { database }) => deleteFoaling(database, id)),
};

function createRecurringTreatment(date: IsoDate) {
  return createTreatment({ date, nextDue: addCalendarDays(date, 42) });
}

const CARE_ACTIONS = {
  addRecord: createHorseAction(({ id }, { database, date }) =>
    insertHealthRecord(database, id, createRecurringTreatment(date)),
  ),
  editRecord: createRecordAction(({ id, horseId }, { database, date, isVariant }) =>
    saveHealthRecord(
      database,
      { ...createRecurringTreatment(date), horseId, kind: isVariant ? 'farrier' : 'deworming' },
      id,
    ),
  ),
  deleteRecord: createRecordAction(({ id }, { database }) => deleteHealthRecord(database, id)),
  completeNextDue: createRecordAction(({ id }, { database, date }) =>
    completeDueItem(database, { source: 'healthRecord', id }, createRecurringTreatment(date)),
  ),
  skipNextDue: createRecordAction(({ id }, { database }) => skipDueItem(database, { source: 'healthRecord', id })),
  addBatch: ({ database, rows, date, isVariant }: ActionContext) =>
    saveBatchTreatment(
      database,
      rows.horses.filter(({ isFoal }) => isVariant || !isFoal).map(({ id }) => id),
      createRecurringTreatment(date),
    ),
  undoBatch: createBatchAction((batchId, { database }) => deleteBatchTreatment(database, batchId)),
  startFoalPlan: createFoalAction(({ id }, { database }) => startFoalPlan(database, id)),
  addPlanItem: createOpenCoveringAction(({ id, mareId }, { database, date }) =>
    savePlanItem(database, {
      horseId: mareId,
      coveringId: id,
      kind: 'deworming',
      templateKey: null,
      title: 'Extra',
      dueDate: date,
    }),
  ),
  completePlanItem: createPlanItemAction(({ id, kind }, { database, date }) =>
    completeDueItem(database, { source: 'planItem', id }, createTreatment({ kind, date })),
  ),
  movePlanItem: createPlanItemAction(({ id }, { database, date }) =>
    moveDueItem(database, { source: 'planItem', id }, date),
  ),
  skipPlanItem: createPlanItemAction(({ id }, { database }) => skipDueItem(database, { source: 'planItem', id })),
  reopenPlanItem: createPlanItemAction(({ id }, { database }) => reopenDueItem(database, { source: 'planItem', id })),
  removePlanItem: createPlanItemAction(({ id }, { database }) => removePlanItem(database, id)),
};

const SALES_ACTIONS = {
  addContract: createFoalAction(({ id }, { database }) => insertContract(database, { horseId: id })),
  recordDeposit: createContractAction((contract, { database }) => insertDeposit(database, contract)),
  cancelContract: createContractAction(({ id }, { database }) => cancelContract(database, id)),
  deleteContract: createContractAction(({ id }, { database }) => deleteContract(database, id)),
  setFoalStatus: createFoalAction(({ id }, { database, isVariant }) =>
    setFoalStatus(database, id, isVariant ? 'sold' : 'available', { canCancelContract: true }),
  ),
};

export const USER_ACTIONS: Record<string, Action> = {
  ...HORSE_ACTIONS,
  ...BREEDING_ACTIONS,
  ...FOALING_ACTIONS,
  ...CARE_ACTIONS,
  ...SALES_ACTIONS,
};
