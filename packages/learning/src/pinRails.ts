const TARGET_SIZE = 44;
const DISC_RADIUS = 14;
const RAIL_INSET = TARGET_SIZE / 2;
/** Keeps a tall plate on one screen: 480 px high where the art may be 256 px wide. */
const TALLEST_SHAPE = 480 / 256;
/** A leader that passes closer than this to another dot seems to point at it. */
const DOT_CLEARANCE = 9;
/** How many px of extra leader it is worth to gain one px of clearance. */
const GRAZE_COST = 25;

interface Position {
  x: number;
  y: number;
}

export interface PlacedPin<Label> {
  label: Label;
  number: number;
  /** The centre of the numbered disc and of its touch target. */
  pin: Position;
  /** Where the leader ends on the art. */
  dot: Position;
}

export interface PinLayout<Label> {
  height: number;
  image: { x: number; y: number; width: number; height: number };
  pins: PlacedPin<Label>[];
}

/** A place on a rail, and the dot that its leader runs to, unless it is free. */
interface Slot<Mark extends Position = Position> {
  pin: Position;
  mark: Mark | undefined;
}

type Cost = (pin: Position, dot: Position) => number;

const distance = (a: Position, b: Position) => Math.hypot(a.x - b.x, a.y - b.y);

function distanceToLeader(point: Position, pin: Position, dot: Position): number {
  const dx = dot.x - pin.x;
  const dy = dot.y - pin.y;
  const reach = ((point.x - pin.x) * dx + (point.y - pin.y) * dy) / (dx * dx + dy * dy);
  const share = Math.max(0, Math.min(1, reach));
  return Math.hypot(pin.x + share * dx - point.x, pin.y + share * dy - point.y);
}

const turn = (a: Position, b: Position, c: Position) =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

function leadersCross({ pin: a, mark: b }: Slot, { pin: c, mark: d }: Slot): boolean {
  if (!b || !d) return false;
  return turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0;
}

/** Prices each possible leader once: long ones, and those that graze a dot or a disc, cost more. */
function clutterCost(pins: readonly Position[], dots: readonly Position[]): Cost {
  const price: Cost = (pin, dot) => {
    const grazing = (obstacles: readonly Position[], clearance: number) =>
      obstacles
        .filter((other) => other !== pin && other !== dot)
        .reduce(
          (sum, other) => sum + Math.max(0, clearance - distanceToLeader(other, pin, dot)),
          0,
        );
    const grazed = grazing(dots, DOT_CLEARANCE) + grazing(pins, DISC_RADIUS + 2);
    return distance(pin, dot) + (pin.y - dot.y) ** 2 / (2 * TARGET_SIZE) + GRAZE_COST * grazed;
  };
  const prices = new Map(
    pins.map((pin) => [pin, new Map(dots.map((dot) => [dot, price(pin, dot)]))]),
  );
  return (pin, dot) => prices.get(pin)?.get(dot) ?? Infinity;
}

function trade(a: Slot, b: Slot): void {
  [a.mark, b.mark] = [b.mark, a.mark];
}

/** Lets pairs of slots trade their dots until no allowed trade lowers the cost. */
function settle(slots: readonly Slot[], cost: Cost, isAllowed: (slot: Slot) => boolean): void {
  const costOf = ({ pin }: Slot, { mark }: Slot) => (mark ? cost(pin, mark) : 0);
  let improved = true;
  while (improved) {
    improved = false;
    for (const [index, a] of slots.entries()) {
      for (const b of slots.slice(index + 1)) {
        const gain = costOf(a, a) + costOf(b, b) - costOf(a, b) - costOf(b, a);
        if (!(gain > 1e-9)) continue;
        trade(a, b);
        if (isAllowed(a) && isAllowed(b)) improved = true;
        else trade(a, b);
      }
    }
  }
}

function untangle(slots: readonly Slot[]): void {
  const clutter = clutterCost(
    slots.map(({ pin }) => pin),
    slots.flatMap(({ mark }) => mark ?? []),
  );
  settle(slots, clutter, () => true);
  // Two crossed leaders always get shorter by trading, so none cross after this.
  settle(slots, distance, () => true);
  settle(slots, clutter, (slot) => !slots.some((other) => leadersCross(slot, other)));
}

/**
 * Puts a plate's image between two rails of numbered pins, in px. Numbers run down the left rail
 * and then down the right one, touch targets never overlap, and leaders never cross.
 */
export function layOutPins<Label extends Position>(
  labels: readonly Label[],
  aspectRatio: number,
  width: number,
): PinLayout<Label> {
  const room = width - 2 * (RAIL_INSET + DISC_RADIUS);
  const imageWidth = room * Math.min(1, TALLEST_SHAPE * aspectRatio);
  const imageHeight = imageWidth / aspectRatio;
  const height = Math.max(imageHeight, Math.ceil(labels.length / 2) * TARGET_SIZE);
  const image = {
    x: (width - imageWidth) / 2,
    y: (height - imageHeight) / 2,
    width: imageWidth,
    height: imageHeight,
  };

  const marks = labels.map((label) => ({
    label,
    x: image.x + label.x * image.width,
    y: image.y + label.y * image.height,
  }));
  const rows = Math.floor(height / TARGET_SIZE);
  const slots = [RAIL_INSET, width - RAIL_INSET]
    .flatMap((x) =>
      Array.from({ length: rows }, (_, row) => ({ x, y: ((row + 0.5) * height) / rows })),
    )
    .map((pin, index) => ({ pin, mark: marks[index] }));
  untangle(slots);

  const pins = slots
    .flatMap(({ pin, mark }) =>
      mark ? { label: mark.label, pin, dot: { x: mark.x, y: mark.y } } : [],
    )
    .map((placed, index) => ({ ...placed, number: index + 1 }));
  return { height, image, pins };
}
