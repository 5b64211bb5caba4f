// A Babel plugin for the web: a route's one line becomes a screen that loads when first opened. The router's own
// asynchronous routes would also split the layouts, so that Home came after four requests in turn.
const ROUTE = /[\\/]mobile[\\/]app[\\/]/
const NEEDED_AT_ONCE = /_layout\.tsx$|\(home\)/

module.exports = ({ template }) => ({
  visitor: {
    ExportNamedDeclaration(path, { filename }) {
      if (!ROUTE.test(filename) || /node_modules/.test(filename) || NEEDED_AT_ONCE.test(filename)) return
      const { source, specifiers } = path.node
      if (!source || specifiers.length !== 1 || specifiers[0].exported.name !== 'default') return
      path.replaceWithMultiple(
        template.statements.ast(`
          import { laterScreen } from '@/components/shell/later'
          export default laterScreen(() => import('${source.value}').then((module) => module.${specifiers[0].local.name}))
        `),
      )
    },
  },
})
