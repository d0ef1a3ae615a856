/** A GET handler's result that is already serialized, and is sent as it is. */
export class JsonText {
  constructor(readonly text: string) {}
}
