// The published types of `qrcode` pull in Node's globals, which the app must not see.
declare module 'qrcode' {
  export function toString(text: string, options: { type: 'svg' }): Promise<string>;
}
