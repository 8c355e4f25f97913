// The browser's own elements: react-native-svg wraps each of a mascot's many paths in a class component.
export const Svg = 'svg';
export const G = 'g';
export const Path = 'path';
