import { Platform, Share } from 'react-native'
import mailer from 'react-native-mail'
import shareSheet from 'react-native-share'

import { createId } from '@/domain/id'
import type { ErrorLogger } from '@/services/device'
import { type DiskFileSystem, type FileLocation, getChildLocation } from '@/services/fileSystem'
import type { SharedFile, ShareResult, SystemShare } from '@/services/systemShare'

import mediaModule from './specs/NativeTrunklineMedia'

/** In the cache, the only private directory that react-native-share's Android FileProvider covers. */
const ATTACHMENTS_DIRECTORY: FileLocation = { root: 'cache', path: 'attachments' }

/** A copy of a shared file under the name that the recipient sees. */
interface Attachment {
  path: string
  name: string
  mimeType: string
}

async function createAttachment(fileSystem: DiskFileSystem, file: SharedFile): Promise<Attachment> {
  const directory = getChildLocation(ATTACHMENTS_DIRECTORY, createId())
  const unnamedCopy = getChildLocation(directory, 'copy')
  const namedCopy = getChildLocation(directory, file.fileName)
  // On Android a copy parses its destination as a URI, which corrupts a name with "#" or "%". A rename does not.
  await fileSystem.copyFile(file.location, unnamedCopy)
  await fileSystem.moveEntry(unnamedCopy, namedCopy)
  return { path: await fileSystem.getReadablePath(namedCopy), name: file.fileName, mimeType: file.mimeType }
}

function getFileUrl({ path }: Attachment): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}

async function openShareSheet(attachments: Attachment[]): Promise<ShareResult> {
  const urls = attachments.map(getFileUrl)
  // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
  const content = urls.length === 1 ? { url: urls[0] } : { urls }
  const { success } = await shareSheet.open({ ...content, type: attachments[0]?.mimeType, failOnCancel: false })
  return success ? 'completed' : 'canceled'
}

async function saveOnAndroid(attachments: Attachment[]): Promise<ShareResult> {
  const paths = attachments.map(({ path }) => path)
  return (await mediaModule.saveDocuments(paths)) ? 'completed' : 'canceled'
}

async function saveOnIos(attachments: Attachment[]): Promise<ShareResult> {
  try {
    await shareSheet.open({ urls: attachments.map(getFileUrl), saveToFiles: true })
    return 'completed'
  } catch (error) {
    // `failOnCancel` does not apply to the Files picker.
    if (error instanceof Error && error.message === 'CANCELLED') return 'canceled'
    throw error
  }
}

function openMailComposer(subject: string, attachments: Attachment[]): Promise<ShareResult | 'noMailAccount'> {
  return new Promise((resolve, reject) => {
    mailer.mail({ subject, attachments }, (errorCode, event) => {
      if (errorCode === 'not_available') resolve('noMailAccount')
      else if (errorCode) reject(new Error(`The mail composer failed with "${errorCode}"`))
      else resolve(event === 'cancelled' ? 'canceled' : 'completed')
    })
  })
}

export function createPhoneSystemShare(fileSystem: DiskFileSystem, logError: ErrorLogger): SystemShare {
  // The receiving app can read an attachment after the share sheet closes, so attachments stay until the next launch.
  const cleanup = fileSystem.deleteEntry(ATTACHMENTS_DIRECTORY).catch(logError)
  const saveAttachments = Platform.OS === 'android' ? saveOnAndroid : saveOnIos

  async function createAttachments(files: SharedFile[]): Promise<Attachment[]> {
    await cleanup
    return Promise.all(files.map((file) => createAttachment(fileSystem, file)))
  }

  return {
    shareFiles: async (files) => openShareSheet(await createAttachments(files)),
    shareLink: async (url) => {
      await Share.share({ message: url })
    },
    saveFiles: async (files) => saveAttachments(await createAttachments(files)),
    composeEmail: async (subject, files) => openMailComposer(subject, await createAttachments(files)),
  }
}
