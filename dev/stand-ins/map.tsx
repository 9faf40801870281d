export const SketchMap = () => null;
