// Types only, from the file that `npm run generate:api` writes: none of the app's code is bundled.
export type * from '../../../src/api/generated/types.gen';
