// A browser's background work is its service worker's.
export {};
