import type { ResourceKind } from '../../api/generated/types.gen'
import type { ScreenMap } from '../../navigation/types'
import { EditResourceScreen } from './EditResourceScreen'
import { NewResourceScreen } from './NewResourceScreen'
import { RenameFolderScreen } from './RenameFolderScreen'
import { ResourceFolderScreen } from './ResourceFolderScreen'
import { ResourceScreen } from './ResourceScreen'
import { ResourcesScreen } from './ResourcesScreen'
import { ResourceTrainingScreen } from './ResourceTrainingScreen'

export type ResourceRoutes = {
  Resources: undefined
  Resource: { resourceId: string }
  ResourceFolder: { folder: string }
  ResourceTraining: { resourceId: string }
  NewResource: { kind: ResourceKind; folder?: string }
  EditResource: { resourceId: string }
  RenameFolder: { folder: string }
}

export const resourceScreens: ScreenMap<ResourceRoutes> = {
  Resources: { component: ResourcesScreen },
  Resource: { component: ResourceScreen },
  ResourceFolder: { component: ResourceFolderScreen },
  ResourceTraining: { component: ResourceTrainingScreen, requiredRole: 'leader' },
  NewResource: { component: NewResourceScreen, requiredRole: 'leader' },
  EditResource: { component: EditResourceScreen, requiredRole: 'leader' },
  RenameFolder: { component: RenameFolderScreen, requiredRole: 'leader' },
}
