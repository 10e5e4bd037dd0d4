export { usePdf, useResource, useResources } from './library'
export * from './mutations'
export { useTeamTraining } from './training'
export { useResourceUpload } from './useResourceUpload'
