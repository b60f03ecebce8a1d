export * from "./connection";
export { deviceTokens, signInCodes, users } from "./schema/accounts";
export * from "./schema/operations";
export * from "./schema/progress";
export * from "./schema/reports";
