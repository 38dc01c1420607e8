/** A position in a pixel grid. x increases to the right and y downwards. */
export interface Cell {
  x: number;
  y: number;
}
