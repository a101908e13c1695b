import type { PhotoSubject } from '@/services/camera/camera.types';

const MENU_DISHES = [
  ['Tomato soup', '6.50'],
  ['Caesar salad', '9.00'],
  ['Cheeseburger', '13.50'],
  ['Grilled salmon', '18.00'],
  ['Apple pie', '7.00'],
];

/** The golden angle, which spreads points evenly over a disc. */
const SPIRAL_ANGLE_RADIANS = 2.39996;

function drawSpiral(count: number, radius: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt(index / count);
    const angle = index * SPIRAL_ANGLE_RADIANS;
    const position = `${Math.round(distance * Math.cos(angle))} ${Math.round(distance * Math.sin(angle))}`;
    return `<g transform="translate(${position}) rotate(${(index * index * 47) % 360})">${drawShape(index)}</g>`;
  }).join('');
}

function drawMeal(): string {
  const rice = drawSpiral(
    170,
    112,
    () => '<ellipse rx="15" ry="6" fill="#fffdf5" stroke="#ddd3ba"/>',
  );
  const floret = drawSpiral(
    9,
    28,
    (index) => `<circle r="17" fill="${index % 2 ? '#3f8a3c' : '#59a549'}"/>`,
  );
  const broccoli = drawSpiral(6, 88, () => floret);
  return `
    <rect width="1000" height="1000" fill="#8a5f3d"/>
    <path d="M0 190H1000M0 400H1000M0 610H1000M0 820H1000" stroke="#74492a" stroke-width="5"/>
    <circle cx="510" cy="516" r="372" fill="#000" opacity="0.22"/>
    <circle cx="500" cy="500" r="370" fill="#f3f5f7"/>
    <circle cx="500" cy="500" r="315" fill="#e2e8ee"/>
    <g transform="translate(385 385)"><circle r="118" fill="#eee6d0"/>${rice}</g>
    <g transform="translate(640 410)">${broccoli}</g>
    <g transform="translate(500 640) rotate(-8)">
      <rect x="-185" y="-75" width="370" height="150" rx="48" fill="#ee8557"/>
      <path d="M-130 50l40-100M-60 50l40-100M10 50l40-100M80 50l40-100" stroke="#a54c26" stroke-width="13" stroke-linecap="round"/>
    </g>`;
}

function drawMenu(): string {
  const rows = MENU_DISHES.map(([name, price], index) => {
    const y = 380 + index * 95;
    return `<text x="230" y="${y}">${name}</text><text x="770" y="${y}" text-anchor="end">${price}</text>`;
  });
  return `
    <rect width="1000" height="1000" fill="#d9cdb8"/>
    <rect x="160" y="100" width="680" height="800" rx="12" fill="#fffcf4"/>
    <g font-family="Georgia, serif" font-size="42" fill="#2b2620">
      <text x="500" y="245" font-size="68" text-anchor="middle">Menu</text>
      ${rows.join('')}
    </g>`;
}

export function createSampleSvgUri(subject: PhotoSubject): string {
  const content = subject === 'meal' ? drawMeal() : drawMenu();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" viewBox="0 0 1000 1000">${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
