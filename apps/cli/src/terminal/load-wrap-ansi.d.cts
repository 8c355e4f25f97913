export default function loadWrapAnsi(): typeof import('wrap-ansi').default;
