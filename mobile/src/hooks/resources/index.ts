export { usePdf, usePinnedProtocols, useResource, useResources } from './library'
export * from './mutations'
