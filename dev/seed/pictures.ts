import sharp from 'sharp';
import { BODIES, type Body, type BodyStyle } from './bodies';

export const PAINTS = {
  White: '#E9ECEF',
  Silver: '#A9B0B9',
  Gray: '#626A75',
  Black: '#23262D',
  Blue: '#1F5CB8',
  Red: '#B81F2B',
  Green: '#2F5F4B',
  Orange: '#D9691E',
};
export type Paint = keyof typeof PAINTS;

const SKIES = [
  ['#27406E', '#8C86A8', '#F6B98A'],
  ['#3A6FB0', '#8DB7DC', '#E4EEF2'],
  ['#22305A', '#6C6C9E', '#E59A92'],
  ['#35627F', '#86AEB4', '#F3DDB0'],
] as const;

function wheel(x: number, radius: number) {
  const spokes = Array.from(
    { length: 5 },
    (_, n) =>
      `<path d="M-7 0L-17-66H-7L0-22L7-66H17L7 0Z" transform="rotate(${n * 72 + x})"/>`,
  );
  return `<g transform="translate(${x} ${400 - radius}) scale(${radius / 100})">
    <circle r="100" fill="#111215"/><circle r="86" fill="none" stroke="#1F2126" stroke-width="9"/>
    <circle r="69" fill="#0A0B0D" stroke="url(#alloy)" stroke-width="6"/><circle r="46" fill="#3A3E45"/>
    <g fill="url(#alloy)">${spokes.join('')}<circle r="17"/></g><circle r="8" fill="#23262C"/></g>`;
}

function car(
  { outline, glass, pillars, belt, lamp, axles, wheel: radius }: Body,
  paint: string,
) {
  const cowl = parseInt(glass.slice(1), 10);
  const each = (xs: number[], draw: (x: number) => string) =>
    xs.map(draw).join('');
  return `<clipPath id="body"><path d="${outline}"/></clipPath><clipPath id="glass"><path d="${glass}"/></clipPath>
    <g id="car"><rect x="${axles[0]}" y="320" width="${axles[1] - axles[0]}" height="40" fill="#08090B"/>
    <path d="${outline}" fill="${paint}"/><path d="${outline}" fill="url(#sheen)"/>
    <g clip-path="url(#body)">
      <path d="${outline}" fill="none" stroke="#FFF" stroke-opacity=".3" stroke-width="5"/>
      <path d="M110 ${belt + 44}Q500 ${belt + 14} 1000 ${belt + 14}v9Q500 ${belt + 26} 110 ${belt + 44}" fill="#FFF" opacity=".3"/>
      <path d="M280 306Q520 300 720 276V312H280Z" opacity=".16"/>
      <rect y="${472 - radius * 1.86}" width="1000" height="60" fill="#121317"/>
      ${each([cowl - 8, ...pillars], x => `<path d="M${x} ${belt - 6}q-8 70 2 140" fill="none" stroke="#000" stroke-opacity=".35" stroke-width="2"/>`)}
      ${each(pillars, x => `<rect x="${x - 62}" y="${belt + 30}" width="42" height="9" rx="4.5" fill="url(#alloy)" stroke="#000" stroke-opacity=".3"/>`)}
      ${each(axles, x => `<circle cx="${x}" cy="${398 - radius}" r="${radius + 15}" fill="#060708" stroke="#FFF" stroke-opacity=".14" stroke-width="7"/>`)}
      <path d="M8 ${lamp + 4}L112 ${lamp - 12}Q94 ${lamp + 18} 8 ${lamp + 24}Z" fill="#EAF5FF" stroke="#14161B" stroke-width="5"/>
      <path d="M0 ${lamp + 48}H48L62 ${lamp + 80}H0Z" fill="#121317"/>
      <path d="M1000 ${lamp - 26}L926 ${lamp - 24}Q938 ${lamp} 1000 ${lamp + 2}Z" fill="#E8303F" stroke="#4A0C12" stroke-width="3"/>
    </g>
    <path d="${glass}" fill="url(#window)" stroke="#0B0C0F" stroke-width="6" stroke-linejoin="round"/>
    <g clip-path="url(#glass)"><path d="M470 40h60l-110 190h-60zM680 40h24l-110 190h-24z" fill="#FFF" opacity=".09"/>
      ${each(pillars, x => `<path d="M${x + 2} 40h18l-12 190h-18z" fill="#0B0C0F"/>`)}</g>
    <path d="M${cowl + 12} ${belt + 2}q-2-26 26-26q18 0 16 24z" fill="${paint}" stroke="#000" stroke-opacity=".4" stroke-width="2"/>
    ${each(axles, x => wheel(x, radius))}</g>`;
}

const lampPost = (x: number) =>
  `<circle cx="${x}" cy="236" r="190" fill="url(#glow)"/><path d="M${x} 730V236M${x - 44} 228h88" stroke="#1A2030" stroke-width="7"/>
   <path d="M${x - 46} 236h32m28 0h32" stroke="#FFF8E1" stroke-width="8" stroke-linecap="round"/>`;

const VIEWS = {
  side: '',
  front: 'translate(-170 -800) scale(1.95)',
  otherSide: 'translate(1600 0) scale(-1 1)',
};
export const VIEW_NAMES = Object.keys(VIEWS) as (keyof typeof VIEWS)[];

/** A JPEG of a car on the lot. `scene` picks the sky. */
export function drawCar(
  style: BodyStyle,
  paint: Paint,
  view: keyof typeof VIEWS,
  scene = 0,
) {
  const [high, middle, low] = SKIES[scene % SKIES.length] ?? SKIES[0];
  const fade = (id: string, stops: [number, string, number?][]) =>
    `<linearGradient id="${id}" x2="0" y2="1">${stops
      .map(
        ([at, color, opacity = 1]) =>
          `<stop offset="${at}" stop-color="${color}" stop-opacity="${opacity}"/>`,
      )
      .join('')}</linearGradient>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 1600 1200"><defs>
    ${fade('sky', [
      [0, high],
      [0.6, middle],
      [1, low],
    ])}
    ${fade('ground', [
      [0, '#59606F'],
      [0.35, '#2E333E'],
      [1, '#14161C'],
    ])}
    ${fade('sheen', [
      [0, '#FFF', 0.35],
      [0.45, '#FFF', 0.06],
      [0.6, '#000', 0.08],
      [1, '#000', 0.5],
    ])}
    ${fade('window', [
      [0, '#4C627F'],
      [1, '#10151E'],
    ])}
    ${fade('alloy', [
      [0, '#F1F3F6'],
      [1, '#858C97'],
    ])}
    <radialGradient id="glow"><stop stop-color="#FFF3CF" stop-opacity=".55"/><stop offset="1" stop-color="#FFF3CF" stop-opacity="0"/></radialGradient>
    <radialGradient id="shade"><stop offset=".6" stop-opacity=".85"/><stop offset="1" stop-opacity="0"/></radialGradient>
    ${car(BODIES[style], PAINTS[paint])}</defs>
    <g transform="${VIEWS[view]}">
      <rect width="1600" height="730" fill="url(#sky)"/>
      <path d="M0 650Q220 570 480 640T980 630T1600 600V730H0Z" fill="${high}" opacity=".4"/>
      <path d="M0 690Q300 650 640 690T1600 670V730H0Z" fill="#1A2030" opacity=".75"/>
      ${lampPost(360)}${lampPost(1260)}
      <rect y="728" width="1600" height="472" fill="url(#ground)"/>
      <path d="M250 760L-420 1200M1350 760L2020 1200" stroke="#FFF" stroke-opacity=".2" stroke-width="9"/>
      <use href="#car" transform="translate(260 1108) scale(1.08 -.6)" opacity=".09"/>
      <ellipse cx="800" cy="864" rx="640" ry="44" fill="url(#shade)"/>
      <use href="#car" transform="translate(260 436) scale(1.08)"/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
