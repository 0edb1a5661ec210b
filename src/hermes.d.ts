// Built-ins that Hermes has and React Native's type definitions omit.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
