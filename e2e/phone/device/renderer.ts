// A stand-in for React Native's renderer. It keeps the tree of views, and lays nothing out.
import { INSETS, nothing, withAnyMember, type Bag, type Host } from './host'

export interface View {
  name: string
  props: Bag
  children: View[]
  /** React's handle, which an event is sent to. */
  instance: unknown
}

export interface Renderer {
  /** The global `nativeFabricUIManager`. */
  manager: Bag
  /** Every view of the last commit, parents first. */
  views: () => View[]
  dispatch: (view: View, event: string, payload: Bag) => void
}

const flatten = (views: View[]): View[] => views.flatMap((view) => [view, ...flatten(view.children)])

export function createRenderer(host: Host): Renderer {
  let roots: View[] = []
  let handler: Function = nothing
  const awaitingInsets: View[] = []
  const dispatch: Renderer['dispatch'] = (view, event, payload) =>
    host.post(() => handler(view.instance, event, payload))

  // The fields are not enumerable, so that the worklets library takes the view for an opaque object.
  const newView = (fields: View): View =>
    Object.defineProperties(
      host.appObject(),
      Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, { value }])),
    ) as View
  const clone = ({ name, props, instance }: View, changed: Bag, children: View[]): View =>
    newView({ name, props: { ...props, ...changed }, children, instance })

  const manager = withAnyMember({
    registerEventHandler: (given: Function) => (handler = given),
    createNode(_tag: number, name: string, _root: number, props: Bag, instance: unknown): View {
      const view = newView({ name, props: { ...props }, children: [], instance })
      // It draws nothing until it has been told its insets.
      if (name === 'RNCSafeAreaProvider') awaitingInsets.push(view)
      return view
    },
    cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
    cloneNodeWithNewProps: (view: View, props: Bag) => clone(view, props, view.children),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Bag) => clone(view, props, []),
    createChildSet: () => [],
    appendChild: (view: View, child: View) => view.children.push(child),
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, set: View[]) {
      roots = set
      for (const view of awaitingInsets.splice(0)) dispatch(view, 'topInsetsChange', INSETS)
    },
    unstable_DiscreteEventPriority: 1,
    unstable_DefaultEventPriority: 2,
  })
  return { manager, views: () => flatten(roots), dispatch }
}
