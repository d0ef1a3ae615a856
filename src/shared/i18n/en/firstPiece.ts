export const firstPiece = {};
