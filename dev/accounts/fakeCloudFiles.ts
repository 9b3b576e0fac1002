import { AccountError } from '@/services/accounts/accountError'
import type { CloudFile, CloudFiles, CloudFolder } from '@/services/accounts/cloudFiles'
import { downloadToTemporaryFile } from '@/services/accounts/http/fileTransport'

import { FAKE_FILES, FAKE_FOLDER_PATHS, type FakeFile, readFakeFile } from './fakeCloudContent'
import { createFakeSession, type FakeEnvironment } from './fakeSession'

function getParentPath(path: string): string | null {
  return path.includes('/') ? path.slice(0, path.lastIndexOf('/')) : null
}

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1)
}

function describeFolder(path: string): CloudFolder {
  return { kind: 'folder', id: path, name: getBaseName(path) }
}

export function createFakeCloudFiles(environment: FakeEnvironment): CloudFiles {
  const { fileSystem } = environment.device
  const session = createFakeSession(environment, 'Dropbox', 'producer@example.com')

  async function describeFile(file: FakeFile): Promise<CloudFile> {
    const sizeBytes = file.listedSizeBytes ?? (await readFakeFile(fileSystem, file)).length
    return { kind: 'file', id: file.path, name: getBaseName(file.path), sizeBytes }
  }

  return {
    ...session.account,
    listFolder: async (folderId) => {
      await session.simulateRequest()
      const folderPaths = FAKE_FOLDER_PATHS.filter((path) => getParentPath(path) === folderId)
      const files = FAKE_FILES.filter(({ path }) => getParentPath(path) === folderId)
      return [...folderPaths.map(describeFolder), ...(await Promise.all(files.map(describeFile)))]
    },
    download: async (fileId, options = {}) => {
      const file = FAKE_FILES.find(({ path, downloadFault }) => path === fileId && downloadFault !== 'deleted')
      await session.simulateTransfer(options, file?.downloadFault === 'stalled')
      if (file === undefined) throw new AccountError('notFound', `fileId ${fileId} does not exist`)
      const bytes = await readFakeFile(fileSystem, file)
      return downloadToTemporaryFile(fileSystem, (location) => fileSystem.writeBytes(location, bytes))
    },
  }
}
