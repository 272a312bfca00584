export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

export type Bounds = [minX: number, minY: number, maxX: number, maxY: number];
