// On a phone an SVG's IDs are private to it. In a browser they are global, and
// a gradient whose first copy is on a hidden screen paints nothing. These
// options therefore suffix the IDs with one per component instance.
const ID_REFERENCE = /^url\(#(.+)\)$/;

const suffixIds = ({ template, types }) => ({
  visitor: {
    JSXAttribute({ node }) {
      if (!types.isStringLiteral(node.value)) {
        return;
      }
      const { value } = node.value;
      const referencedId = value.match(ID_REFERENCE)?.[1];
      if (node.name.name === 'id' || referencedId) {
        const source = referencedId
          ? `'url(#${referencedId}' + instanceId + ')'`
          : `'${value}' + instanceId`;
        node.value = types.jsxExpressionContainer(
          template.expression.ast(source),
        );
      }
    },
  },
});

export const SVGR_OPTIONS = {
  native: true,
  dimensions: false,
  jsx: { babelConfig: { plugins: [suffixIds] } },
  template: ({ imports, componentName, props, jsx, exports }, { tpl }) => tpl`
    import { useId } from 'react';
    ${imports};
    const ${componentName} = (${props}) => {
      const instanceId = useId();
      return ${jsx};
    };
    ${exports};
  `,
};
