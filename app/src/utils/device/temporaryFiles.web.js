// A page holds its files in memory, until their addresses are revoked or it closes.
export const deleteFiles = async addresses =>
  addresses.forEach(address => URL.revokeObjectURL(address));

export const deleteTemporaryFiles = async () => {};
