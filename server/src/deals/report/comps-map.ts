import type { RankedComp } from '@flipwright/core/comps';
import { milesBetween } from '@flipwright/core/geo';
import type { Subject } from '@flipwright/core/properties';
import type { PdfWriter } from '../../infra/pdf';
import { COLORS, PAGE, STYLES } from '../../infra/pdf/style';

export const MAP_HEIGHT = 250;
const PIN_RADIUS = 7;
const MAX_DOTS = 500;
const RING_STEPS_MILES = [0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 50, 250, 1000, 5000];
const PIN_TEXT = { ...STYLES.strong, size: 7 };

interface Spot {
  x: number;
  y: number;
}

/** Moves a pin along a spiral until it hides no other: condos in one building share a point. */
function freeSpot(wanted: Spot, taken: Spot[]): Spot {
  for (let turn = 0; ; turn++) {
    const spot = { x: wanted.x + turn * 0.5 * Math.cos(turn), y: wanted.y + turn * 0.5 * Math.sin(turn) };
    if (taken.every(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) > 2 * PIN_RADIUS)) return spot;
  }
}

function drawPin({ doc, type }: PdfWriter, { x, y }: Spot, label: string, isBest: boolean): void {
  doc.circle(x, y, PIN_RADIUS).lineWidth(0.9);
  doc.fillAndStroke(isBest ? COLORS.accent : COLORS.onAccent, COLORS.accent);
  const place = { x: x - PIN_RADIUS, y: y - 4.9, width: 2 * PIN_RADIUS, align: 'center' } as const;
  type.drawLine(label, { ...PIN_TEXT, color: isBest ? 'onAccent' : 'accent' }, place);
}

function drawHouse({ doc }: PdfWriter, { x, y }: Spot): void {
  doc.polygon([x, y - 7], [x + 6, y - 1], [x + 6, y + 6], [x - 6, y + 6], [x - 6, y - 1]).fill(COLORS.ink);
}

function drawDot({ doc }: PdfWriter, { x, y }: Spot): void {
  doc.circle(x, y, 1.8).fill(COLORS.inkMuted);
}

function drawLegend(pdf: PdfWriter, x: number, hasDots: boolean): void {
  const entries: [string, (spot: Spot) => void][] = [
    ['This home', (spot) => drawHouse(pdf, spot)],
    ['Best comp', (spot) => drawPin(pdf, spot, '', true)],
    ['Listed comp', (spot) => drawPin(pdf, spot, '', false)],
  ];
  if (hasDots) entries.push(['Other comp', (spot) => drawDot(pdf, spot)]);
  entries.push(['North is up', () => undefined]);
  entries.forEach(([label, draw], index) => {
    const y = pdf.y + 24 + index * 20;
    draw({ x, y });
    pdf.type.drawLine(label, STYLES.note, { x: x + 14, y: y - 5.5, width: 80 });
  });
}

/** A plan to scale with distance rings. It has no streets, as the server calls no outside map service. */
export function drawCompsMap(pdf: PdfWriter, { lat, lng }: Subject, comps: RankedComp[], numberedCount: number): void {
  if (lat === null || lng === null) return;
  const home = { lat, lng };
  const placed = comps.slice(0, MAX_DOTS).flatMap((comp, rank) => {
    if (comp.lat === null || comp.lng === null) return [];
    const east = Math.sign(comp.lng - lng) * milesBetween(home, { lat, lng: comp.lng });
    const north = Math.sign(comp.lat - lat) * milesBetween(home, { lat: comp.lat, lng });
    return [{ east, north, rank, isBest: comp.isBest }];
  });
  if (placed.length === 0) return;
  const farthest = Math.max(0.05, ...placed.map(({ east, north }) => Math.hypot(east, north)));
  const step = RING_STEPS_MILES.find((miles) => farthest <= 4 * miles) ?? farthest;
  const ringCount = Math.ceil(farthest / step);
  const pointsPerMile = (MAP_HEIGHT / 2 - 16) / (ringCount * step);

  pdf.makeRoom(MAP_HEIGHT);
  const { doc, type } = pdf;
  const center = { x: PAGE.width / 2, y: pdf.y + MAP_HEIGHT / 2 };
  doc.rect(PAGE.left, pdf.y, PAGE.contentWidth, MAP_HEIGHT).fill(COLORS.paper);
  for (let ring = 1; ring <= ringCount; ring++)
    doc
      .circle(center.x, center.y, ring * step * pointsPerMile)
      .lineWidth(0.8)
      .stroke(COLORS.rule);
  const scale = { x: PAGE.left, y: pdf.y + MAP_HEIGHT - 22, width: PAGE.contentWidth - 12, align: 'right' } as const;
  type.drawLine(`Rings are ${step} mi apart`, STYLES.note, scale);
  const marks = placed.map((each) => ({
    ...each,
    x: center.x + each.east * pointsPerMile,
    y: center.y - each.north * pointsPerMile,
  }));
  const dots = marks.filter(({ rank }) => rank >= numberedCount);
  for (const dot of dots) drawDot(pdf, dot);
  drawHouse(pdf, center);
  const taken = [center];
  for (const mark of marks.filter(({ rank }) => rank < numberedCount)) {
    const spot = freeSpot(mark, taken);
    taken.push(spot);
    drawPin(pdf, spot, String(mark.rank + 1), mark.isBest);
  }
  drawLegend(pdf, PAGE.left + 20, dots.length > 0);
  pdf.space(MAP_HEIGHT + 8);
}
