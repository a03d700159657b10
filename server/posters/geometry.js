export const POSTER_WIDTH = 600;
export const POSTER_HEIGHT = 900;

// The side margins leave room for the card's crop. Every motif starts below this box.
export const TITLE_BOX = { left: 60, top: 52, width: 480, height: 172 };

// Motifs end near y = 600, because the card lays its text over the bottom third.
export const MOTIF_CENTER = { x: 300, y: 436 };
