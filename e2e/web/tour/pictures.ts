import sharp from 'sharp';

const HAIRSTYLES = {
  long: '<path d="M25 46a25 27 0 0 1 50 0l3 36H22z"/>',
  bun: '<circle cx="50" cy="16" r="10"/><circle cx="50" cy="43" r="23"/>',
  curls: '<circle cx="36" cy="35" r="14"/><circle cx="50" cy="28" r="14"/><circle cx="64" cy="35" r="14"/>',
  short: '<ellipse cx="50" cy="39" rx="21" ry="19"/>',
};

export interface Looks {
  ground: string;
  skin: string;
  hair: string;
  shirt: string;
  style: keyof typeof HAIRSTYLES;
  glasses?: boolean;
}

const jpegOf = (svg: string): Promise<Buffer> => sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();

export function portrait({ ground, skin, hair, shirt, style, glasses }: Looks): Promise<Buffer> {
  return jpegOf(`<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100">
    <path d="M0 0h100v100H0z" fill="${ground}"/><g fill="${hair}">${HAIRSTYLES[style]}</g>
    <ellipse cx="50" cy="104" rx="34" ry="28" fill="${shirt}"/>
    <g fill="${skin}"><rect x="43" y="62" width="14" height="21" rx="7"/><ellipse cx="50" cy="50" rx="19" ry="21"/></g>
    <path d="M30 47q0-21 20-21t20 21q-5-9-12-11q-12 7-28 11" fill="${hair}"/>
    <g fill="#2b1b18"><circle cx="42.500" cy="51" r="1.900"/><circle cx="57.500" cy="51" r="1.900"/></g>
    <g fill="none" stroke="#2b1b18" stroke-width="1.500" stroke-linecap="round"><path d="M44 60q6 5.500 12 0"/>
    ${glasses ? '<circle cx="42.500" cy="51" r="5.600"/><circle cx="57.500" cy="51" r="5.600"/><path d="M48 50.500h4"/>' : ''}</g></svg>`);
}

export const SEASIDE = { width: 1200, height: 800 };

export function seaside(): Promise<Buffer> {
  return jpegOf(`<svg xmlns="http://www.w3.org/2000/svg" width="${SEASIDE.width}" height="${SEASIDE.height}" viewBox="0 0 120 80">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8f86c9"/><stop offset=".7" stop-color="#ffc89a"/></linearGradient>
    <path d="M0 0h120v80H0z" fill="url(#sky)"/><circle cx="44" cy="48" r="12" fill="#fff1c9"/>
    <path d="M0 52h120v28H0z" fill="#46709c"/><path d="M34 56h20M38 61h13M41 66h7" stroke="#ffdfb0" stroke-linecap="round"/>
    <path d="M89 54l2-28h5l2 28z" fill="#fff"/><path d="M90 22l3.500-4l3.500 4v5h-7zM90 37h7l.400 5h-7.800z" fill="#c4504a"/>
    <path d="M66 80q8-28 26-28t28 4v24z" fill="#2f3c54"/></svg>`);
}
