import { setTimeout as pause } from 'node:timers/promises';
import type { DocumentReference } from 'firebase-admin/firestore';
import { functionsOrigin, SERVER_LOCATION } from '@/domain/deployment';
import { MINUTE, SECOND } from '@/domain/durations';
import type { Probe } from '@/functions/src/probes/probes';
import { PROBE_HEADER, type AnswerTo, type QuestionName } from '@/functions/src/probes/questions';
import type { Project } from '../connect';

/** The function itself did not answer. `status` is what came instead, if anything did. */
export class NoAnswer extends Error {
  constructor(
    functionName: string,
    readonly status?: number,
  ) {
    super(`${functionName} ${status ? `answers with HTTP ${status}` : 'does not answer'}`);
  }
}

function originOf({ projectId, isEmulated }: Project): string {
  if (!isEmulated) return functionsOrigin(projectId);
  const host = process.env.TILIA_FUNCTIONS_EMULATOR_HOST;
  if (!host) throw new Error("Give the emulator's address in TILIA_FUNCTIONS_EMULATOR_HOST.");
  return `http://${host}/${projectId}/${SERVER_LOCATION}`;
}

/** The running server, as the doctor's checks reach it. */
export class Deployment {
  private readonly origin: string;

  constructor(
    readonly project: Project,
    readonly probe: DocumentReference<Probe>,
    private readonly longestWait: number,
  ) {
    this.origin = originOf(project);
  }

  async ask<Name extends QuestionName>(
    functionName: string,
    question: Name,
    to?: string,
  ): Promise<AnswerTo<Name>> {
    const response = await fetch(`${this.origin}/${functionName}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', [PROBE_HEADER]: this.probe.id },
      body: JSON.stringify({ question, to }),
      signal: AbortSignal.timeout(MINUTE),
    }).catch(() => null);
    if (!response?.ok) throw new NoAnswer(functionName, response?.status);
    const { answer, failure } = (await response.json()) as {
      answer: AnswerTo<Name>;
      failure?: string;
    };
    if (failure !== undefined) throw new Error(failure);
    return answer;
  }

  async eventually(holds: () => Promise<boolean>): Promise<boolean> {
    const deadline = Date.now() + this.longestWait;
    while (!(await holds())) {
      if (Date.now() >= deadline) return false;
      await pause(SECOND / 2);
    }
    return true;
  }
}
