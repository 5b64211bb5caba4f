// Finds calls from a worklet to a function that is not one. A browser and Jest run both on one thread; a phone crashes.
import { existsSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { basename, dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { parse } from '@babel/parser'
import babelTraverse, { type Binding, type NodePath } from '@babel/traverse'

export const MOBILE = fileURLToPath(new URL('../../mobile', import.meta.url))

const fromApp = createRequire(join(MOBILE, 'package.json'))
const traverse = (babelTraverse as unknown as { default?: typeof babelTraverse }).default ?? babelTraverse

/** It runs first in a build, and can move a function out of the worklet that calls it. */
const REACT_COMPILER = createRequire(fromApp.resolve('babel-preset-expo')).resolve('babel-plugin-react-compiler')

/** Their functions are made for the UI thread. */
const SAFE_LIBRARY = /^react-native-(reanimated|worklets)$/

function fileOf(specifier: string, from: string): string | undefined {
  const stem = specifier.startsWith('.')
    ? join(dirname(from), specifier)
    : specifier.replace(/^@\//, `${MOBILE}/`).replace('@chart-viewer/core', join(MOBILE, '../core/src'))
  return ['.ts', '.tsx', '/index.ts'].map((ending) => stem + ending).find(existsSync)
}

export interface Findings {
  worklets: number
  faults: string[]
}

/** `read` lets a test plant a fault. */
export function checkWorklets(files: string[], read = (file: string) => readFileSync(file, 'utf8')): Findings {
  const programs = new Map<string, NodePath>()

  /** The file after the worklets plugin, which decides what is a worklet and wraps each in a factory. */
  function programOf(filename: string): NodePath {
    if (!programs.has(filename)) {
      const { code } = fromApp('@babel/core').transformSync(read(filename), {
        filename,
        cwd: MOBILE,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [REACT_COMPILER, ['react-native-worklets/plugin', { disableSourceMaps: true }]],
      })
      const tree = parse(code, { sourceType: 'module', plugins: ['typescript', 'jsx'] })
      traverse(tree, { Program: (program) => void programs.set(filename, program) })
    }
    return programs.get(filename)!
  }

  const isFactory = (path: NodePath): boolean =>
    path.isFunctionExpression() && /Factory$/.test(path.node.id?.name ?? '')

  function exportsWorklet(file: string, name: string): boolean {
    const program = programOf(file)
    const binding = program.scope.getBinding(name)
    if (binding) return isWorklet(binding, file)
    return (program.get('body') as NodePath[]).some(({ node }) => {
      const next =
        'source' in node && node.type !== 'ImportDeclaration' && node.source && fileOf(node.source.value, file)
      return !!next && exportsWorklet(next, name)
    })
  }

  function isWorklet({ path }: Binding, file: string): boolean {
    if (path.parent.type === 'ImportDeclaration') {
      const source = path.parent.source.value
      const from = fileOf(source, file)
      if (!from || !path.isImportSpecifier()) return SAFE_LIBRARY.test(source)
      return exportsWorklet(from, (path.node.imported as { name: string }).name)
    }
    if (path.listKey === 'params') return isAlwaysGivenWorklet(path)
    return path.isVariableDeclarator() && isWorkletValue(path.get('init'), file)
  }

  function isWorkletValue(value: NodePath | undefined, file: string): boolean {
    const binding = value?.isIdentifier() && value.scope.getBinding(value.node.name)
    if (binding) return isWorklet(binding, file)
    if (!value?.isCallExpression()) return false
    if (value.get('callee').isIdentifier({ name: 'useCallback' }))
      return isWorkletValue(value.get('arguments')[0], file)
    return isFactory(value.get('callee'))
  }

  function isAlwaysGivenWorklet({ parent, key }: NodePath): boolean {
    if (parent.type !== 'FunctionDeclaration') return false
    const { name } = parent.id!
    const given: boolean[] = []
    for (const file of files.filter((one) => read(one).includes(name)))
      programOf(file).traverse({
        CallExpression(call) {
          if (call.get('callee').isIdentifier({ name }))
            given.push(isWorkletValue(call.get('arguments')[key as number], file))
        },
      })
    return given.every(Boolean)
  }

  /** What a worklet has captured under this name, from outside every factory. */
  function captured(at: NodePath, name: string): Binding | undefined {
    let binding = at.scope.getBinding(name)
    if (binding?.kind !== 'param' || !isFactory(binding.scope.path)) return undefined
    while (binding?.kind === 'param' && isFactory(binding.scope.path)) binding = binding.scope.parent.getBinding(name)
    return binding?.path.findParent(isFactory) ? undefined : binding
  }

  function runsOnJs(factory: NodePath): boolean {
    const made = factory.parentPath!
    // React Compiler keeps a callback in a variable, and passes that.
    const holder = made.parentPath!.isAssignmentExpression() && String(made.parentPath.get('left'))
    const uses = holder ? made.scope.getBinding(holder)!.referencePaths : [made]
    return uses.some(
      ({ listKey, parentPath }) => listKey === 'arguments' && /\.runOnJS\(true\)/.test(String(parentPath)),
    )
  }

  const findings: Findings = { worklets: 0, faults: [] }
  for (const file of files.filter((one) => /worklet|reanimated|gesture-handler/.test(read(one)))) {
    programOf(file).traverse({
      FunctionExpression: (path) => void (findings.worklets += Number(isFactory(path))),
      CallExpression(call) {
        const { callee } = call.node
        const called = callee.type === 'MemberExpression' ? callee.object : callee
        const binding = called.type === 'Identifier' && captured(call, called.name)
        // A method of a local is taken for a shared value's. One of an import, such as a store, is not.
        if (!binding || (called !== callee && binding.kind !== 'module')) return
        if (isWorklet(binding, file) || runsOnJs(call.findParent(isFactory)!)) return
        findings.faults.push(`${basename(file)} calls ${binding.identifier.name}`)
      },
    })
  }
  return findings
}
