// Stands for every icon, whose paths would be most of each drawn tree.
export default 'Glyph';
