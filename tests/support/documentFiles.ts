/** Returns the sorted paths of all files under the documents root. */
export async function listDocumentFiles(app, directoryPath = '') {
  const entries = await app.services.fileSystem.listDirectory({ root: 'documents', path: directoryPath })
  const paths = await Promise.all(
    entries.map(({ name, isDirectory }) => {
      const entryPath = directoryPath === '' ? name : `${directoryPath}/${name}`
      return isDirectory ? listDocumentFiles(app, entryPath) : entryPath
    }),
  )
  return paths.flat().sort()
}
