const JSON_REQUIRE = /require\((['"][^'"]+\.json['"])\)/g;

/**
 * The app loads a language with `require`, which Metro evaluates lazily. The
 * dev server has no `require`, so it imports the same files instead.
 */
export const jsonRequires = () => ({
  name: 'json-requires',
  apply: 'serve',
  transform: {
    filter: { id: { exclude: /node_modules/ }, code: 'require(' },
    handler(source) {
      const imports = [];
      const code = source.replace(JSON_REQUIRE, (_, path) => {
        const name = `json${imports.length}`;
        imports.push(`import ${name} from ${path};`);
        return name;
      });
      // Imports are hoisted, and at the end they move no line.
      return { code: [code, ...imports].join('\n'), map: null };
    },
  },
});
