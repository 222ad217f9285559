import { memo } from 'react';
import { SvgAst, parse } from 'react-native-svg';

// List rows repeat a few illustrations, so each is parsed once.
const treeBySvg = new Map();

const getTree = svg => {
  if (!treeBySvg.has(svg)) {
    treeBySvg.set(svg, parse(svg));
  }
  return treeBySvg.get(svg);
};

const Illustration = ({ illustration, size }) => (
  <SvgAst
    ast={getTree(illustration.svg)}
    override={{ width: size, height: size, 'aria-hidden': true }}
  />
);

export default memo(Illustration);
