import type { SqlDriver } from '@/services/SqlDriver';

export const DATABASE_FAULTS = ['failingReads', 'stalledReads', 'diskFull'] as const;
export type DatabaseFault = (typeof DATABASE_FAULTS)[number];

const STALL_POLL_INTERVAL_MS = 50;

declare global {
  /** Call it from the browser console or an end-to-end test to see the loading and error states. */
  var setDatabaseFault: (fault: DatabaseFault | null) => void;
}

export function addFaultControls(sqlDriver: SqlDriver, initialFault: DatabaseFault | null): SqlDriver {
  let currentFault = initialFault;
  globalThis.setDatabaseFault = (fault) => {
    currentFault = fault;
  };

  return {
    ...sqlDriver,
    async openConnection() {
      const connection = await sqlDriver.openConnection();
      return {
        ...connection,
        async query(sql, parameters) {
          while (currentFault === 'stalledReads')
            await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
          if (currentFault === 'failingReads') throw new Error('disk I/O error');
          if (currentFault === 'diskFull' && /^(insert|update|delete)/i.test(sql))
            throw new Error('database or disk is full');
          return connection.query(sql, parameters);
        },
      };
    },
  };
}
