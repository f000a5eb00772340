export * from './generated/@tanstack/react-query.gen';
export * as sdk from './generated/sdk.gen';
export type * from './generated/types.gen';
