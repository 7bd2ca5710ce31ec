import { cpSync } from 'node:fs';

// The preview serves Lottie's renderer itself, because the default address is a CDN.
const playerUrl = import.meta.resolve('@lottiefiles/dotlottie-web');
cpSync(
  new URL('dotlottie-player.wasm', playerUrl),
  new URL('../public/dotlottie-player.wasm', import.meta.url),
);
