export type Point = {
  x: number;
  y: number;
};

export type Size = {
  width: number;
  height: number;
};

export type Bounds = Point & Size;

/** The origin and scale of a coordinate system inside its parent. */
export type Placement = Point & {
  scale: number;
};

/** The attributes of one SVG path. */
export type Shape = {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
};

export type Artwork = {
  bounds: Bounds;
  /** The center of rotation and scaling. Defaults to the origin. */
  pivot?: Point;
  shapes: Shape[];
};

export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function createRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
): string {
  const right = x + width;
  const bottom = y + height;
  if (radius === 0) {
    return `M${x} ${y}H${right}V${bottom}H${x}Z`;
  }
  const arc = `A${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}` +
    `V${y + radius}${arc} ${x + radius} ${y}Z`
  );
}

export function transformShapes(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}
