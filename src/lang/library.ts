export const libraryText = {
  deleteFailed: "Couldn't delete the sample. Try again.",
}
