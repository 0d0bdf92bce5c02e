/// <reference types="expo/types" />

// In a browser bundle, Metro resolves an asset import to its URL.
declare module '*.ttf' {
    const fontUrl: string;
    export default fontUrl;
}

declare module '*.wasm' {
    const moduleUrl: string;
    export default moduleUrl;
}
