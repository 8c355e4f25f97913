export default function loadWs(): typeof import('ws');
