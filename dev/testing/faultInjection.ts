import { DiskFullError, type SqliteConnection } from '../../src/shared/services';
import type { TestDevice } from './testDevice';

export const FAULTS = ['crash', 'diskFull'] as const;

type Fault = (typeof FAULTS)[number];

const METHODS_THAT_NEED_SPACE = /^(append|copy|create|move|set|write)/;
const STATEMENTS_THAT_NEED_NO_SPACE = /^\s*(SELECT|ROLLBACK)\b/;
const SYNCHRONOUS_METHOD_NAMES = ['getFileUri'];
// Creating or emptying all tables is a loop in one transaction, which any failure rolls back.
const BATCH_STATEMENT = /^\s*(CREATE |PRAGMA user_version =|DELETE FROM "\w+"$)/;

interface FaultyDevice {
  services: TestDevice;
  /** False if the work ended before the operation at `operationIndex`. */
  hasFailed(): boolean;
  /** Frees the database connections, as the end of a process does. */
  closeConnections(): Promise<void>;
}

function needsSpace(methodName: string, [firstArgument]: unknown[]): boolean {
  if (methodName === 'execute') return !STATEMENTS_THAT_NEED_NO_SPACE.test(String(firstArgument));
  return METHODS_THAT_NEED_SPACE.test(methodName);
}

/**
 * Counts the file, SQL and keychain operations on `device`. From the one at `operationIndex` on,
 * a crash fails all of them. A full disk counts and fails only those that need space.
 */
export function injectFault(
  device: TestDevice,
  fault: Fault,
  operationIndex: number,
): FaultyDevice {
  const connections: SqliteConnection[] = [];
  let operationCount = 0;
  let wasBatchStatement = false;

  function startOperation(methodName: string, parameters: unknown[]): void {
    if (fault === 'diskFull' && !needsSpace(methodName, parameters)) return;
    const isBatchStatement =
      methodName === 'execute' && BATCH_STATEMENT.test(String(parameters[0]));
    if (!(isBatchStatement && wasBatchStatement)) operationCount++;
    wasBatchStatement = isBatchStatement;
    if (operationCount <= operationIndex) return;
    if (fault === 'crash') throw new Error(`Simulated crash before ${methodName}`);
    throw new DiskFullError(`No space for ${methodName}`);
  }

  function interceptMethods<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get(target, name: string) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function' || SYNCHRONOUS_METHOD_NAMES.includes(name)) return member;
        return async (...parameters: unknown[]) => {
          startOperation(name, parameters);
          return member.apply(target, parameters);
        };
      },
    });
  }

  async function openFile(path: string): Promise<SqliteConnection> {
    const connection = await device.sqlite.openFile(path);
    connections.push(connection);
    return interceptMethods(connection);
  }

  return {
    services: {
      ...device,
      fileSystem: interceptMethods(device.fileSystem),
      secureStorage: interceptMethods(device.secureStorage),
      sqlite: interceptMethods({ ...device.sqlite, openFile }),
    },
    hasFailed: () => operationCount > operationIndex,
    async closeConnections() {
      for (const connection of connections) await connection.close();
    },
  };
}
