export const recordSubmission = {
  comment: 'Comment (optional)',
  submit: {
    action: 'Submit',
    title: 'Submit for approval?',
    message: 'You can change it again only if a supervisor returns it.',
    confirm: 'Submit for approval',
    done: 'Submitted for approval',
  },
  resubmit: {
    action: 'Resubmit',
    title: 'Resubmit for approval?',
    message: 'The supervisor will see what changed since it was returned.',
    confirm: 'Resubmit for approval',
    done: 'Resubmitted for approval',
  },
  issue: {
    action: 'Issue',
    title: 'Issue this instruction?',
    message: 'The contractor is asked to reply. It can’t be changed afterwards.',
    confirm: 'Issue instruction',
    done: 'Instruction issued',
  },
  finalize: {
    action: 'Save as final',
    title: 'Save as final?',
    message: 'It gets its serial number and can’t be changed afterwards.',
    confirm: 'Save final record',
    done: 'Saved as a final record',
  },
  warnings: {
    noPhoto: 'There is no photo. Concealed works can’t be approved without one.',
    noFirstPiece: 'This work item has no approved first piece.',
    noSample: 'This process has no approved first piece yet.',
    noBriefing: 'No approved briefing is linked to this record.',
    unapprovedBriefing: 'The briefing it follows isn’t approved.',
    otherTeamBriefing: 'The briefing it follows was for another team, {{team}}.',
    linkOmitted:
      'The record that this one follows was refused or deleted, so it won’t be linked. To keep the link, submit that record first.',
    noSignature:
      'Nobody has signed and no sign-in sheet is attached, so this won’t clear the team to start.',
    noBriefingSubject: 'Without a team and a work process, this won’t clear a team to start.',
    noSampleTeam: 'No team is named, so the team that built it will need a second piece.',
    unsigned_one: '{{count}} attendee hasn’t signed.',
    unsigned_other: '{{count}} attendees haven’t signed.',
    outdatedSignatures_one: '{{count}} attendee signed before the text changed.',
    outdatedSignatures_other: '{{count}} attendees signed before the text changed.',
    failedCheckpoints_one: '{{count}} inspection point failed.',
    failedCheckpoints_other: '{{count}} inspection points failed.',
    failedMeasurements_one: '{{count}} measured item failed.',
    failedMeasurements_other: '{{count}} measured items failed.',
    uncheckedMeasurements_one:
      '{{count}} measured item isn’t checked: it lacks readings or limits.',
    uncheckedMeasurements_other:
      '{{count}} measured items aren’t checked: they lack readings or limits.',
    failedTestItems_one: '{{count}} test item failed. Approving it needs an override.',
    failedTestItems_other: '{{count}} test items failed. Approving them needs an override.',
  },
};
