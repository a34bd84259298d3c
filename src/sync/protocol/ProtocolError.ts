/** The peer sent a message that is malformed or not allowed in the connection's state. */
export class ProtocolError extends Error {
  override readonly name: string = 'ProtocolError';
}

export class VersionError extends ProtocolError {
  override readonly name = 'VersionError';

  constructor(readonly peerVersion: number) {
    super(`Unsupported protocol version ${peerVersion}`);
  }
}
