/** Returns `node` and its descendants, in drawing order. */
export function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}
