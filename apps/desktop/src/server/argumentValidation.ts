import { GAME_SYSTEM_IDS } from '@tableside/core/gameSystems/gameSystemId';
import { z } from 'zod';
import type { ProcessFunctions } from '../control/protocol.ts';

type FunctionName = keyof ProcessFunctions;
type UntypedFunction = (...args: unknown[]) => unknown;

const id = z.uuid();
const text = z.string();
const bytes = z.instanceof(Uint8Array);
const sqlValues = z.array(z.union([z.string(), z.number(), z.null()]));

const ARGUMENT_SCHEMAS: { [Name in FunctionName]: z.ZodType<Parameters<ProcessFunctions[Name]>> } =
  {
    openDatabase: z.tuple([id, text]),
    openContentPack: z.tuple([id, z.enum(GAME_SYSTEM_IDS)]),
    beginTransaction: z.tuple([id, text, sqlValues]),
    executeSql: z.tuple([id, text, sqlValues]),
    closeDatabase: z.tuple([id]),
    listenTcp: z.tuple([id, z.int()]),
    closeTcpListener: z.tuple([id]),
    writeTcp: z.tuple([id, bytes]),
    endTcp: z.tuple([id, bytes]),
    destroyTcp: z.tuple([id]),
    connectSocket: z.tuple([id, z.url({ protocol: /^ws$/ })]),
    sendSocketData: z.tuple([id, z.union([text, bytes])]),
    closeSocket: z.tuple([id]),
    readFile: z.tuple([text]),
    writeFile: z.tuple([text, bytes]),
    appendFile: z.tuple([text, bytes]),
    moveFile: z.tuple([text, text]),
    deleteFile: z.tuple([text]),
    listFiles: z.tuple([text]),
    getItem: z.tuple([text]),
    setItem: z.tuple([text, text]),
    deleteItem: z.tuple([text]),
    listAddresses: z.tuple([]),
  };

function isFunctionName(name: string): name is FunctionName {
  return Object.hasOwn(ARGUMENT_SCHEMAS, name);
}

/** Returns the function called `name`, wrapped so that it throws on invalid arguments. */
export function resolveValidatedFunction(
  functions: ProcessFunctions,
  name: string,
): UntypedFunction | undefined {
  if (!isFunctionName(name)) return undefined;
  return (...args) => {
    const { error } = ARGUMENT_SCHEMAS[name].safeParse(args);
    if (error) throw new TypeError(`invalid arguments for ${name}: ${z.prettifyError(error)}`);
    return (functions[name] as UntypedFunction)(...args);
  };
}
