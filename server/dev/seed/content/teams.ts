import type { ProcessPlan, TeamPlan } from '../planning/plans.js';
import { BORED_PILE, PIER_COLUMN, PIER_FOOTING } from './processes/bridges.js';
import { BOX_CULVERT, PIPE_CULVERT } from './processes/culverts.js';
import { EMBANKMENT_FILL } from './processes/earthworks.js';
import { ASPHALT_COURSE, GUARDRAIL, STABILIZED_BASE } from './processes/pavement.js';

function planTeam(
  name: string,
  processes: ProcessPlan[],
  namesByTrade: Record<string, string[]>,
): TeamPlan {
  const roster = Object.entries(namesByTrade).flatMap(([trade, workerNames]) =>
    workerNames.map(workerName => ({ name: workerName, trade })),
  );
  return { name, processes, roster };
}

export const TEAMS = {
  earthworks1: planTeam('Earthworks 1', [EMBANKMENT_FILL], {
    Foreman: ['Zhao Gang'],
    'Roller driver': ['Sun Lei', 'Omar Haddad'],
    'Grader driver': ['Ma Tao'],
    Surveyor: ['Elena Petrova'],
    Banksman: ['Guo Ping', 'Samuel Adeyemi'],
  }),
  earthworks2: planTeam('Earthworks 2', [EMBANKMENT_FILL], {
    Foreman: ['Huang Bo'],
    'Roller driver': ['Diego Torres', 'Xu Kai'],
    'Grader driver': ['Tang Jie'],
    Banksman: ['Ravi Menon'],
    Labourer: ['He Yong', 'Pavel Horak', 'Luo Bin'],
  }),
  piling1: planTeam('Piling 1', [BORED_PILE], {
    Foreman: ['Wang Qiang'],
    'Rig operator': ['Ivan Kovac'],
    Welder: ['Deng Hui', 'Yusuf Demir'],
    'Concrete worker': ['Cao Jian', 'Feng Li'],
  }),
  piling2: planTeam('Piling 2', [BORED_PILE], {
    Foreman: ['Liu Yang'],
    'Rig operator': ['Marco Bellini'],
    Welder: ['Song Wen'],
    'Concrete worker': ['Kofi Mensah', 'Han Dong'],
  }),
  bridge1: planTeam('Bridge 1', [PIER_FOOTING, PIER_COLUMN], {
    Foreman: ['Li Wei'],
    'Steel fixer': ['Ana Silva', 'Zhang Min'],
    'Concrete worker': ['Musa Karim', 'Yang Fan', 'Peter Lund'],
    Carpenter: ['Wu Hao', 'Jorge Ramos'],
    'Crane driver': ['Gao Shan'],
  }),
  bridge2: planTeam('Bridge 2', [PIER_FOOTING, PIER_COLUMN], {
    Foreman: ['Zheng Hua'],
    'Steel fixer': ['Nadia Rahman', 'Xie Jun'],
    'Concrete worker': ['Tran Minh', 'Pan Yu'],
    Carpenter: ['Lucas Weber', 'Jiang Bo'],
  }),
  culverts1: planTeam('Culverts 1', [BOX_CULVERT, PIPE_CULVERT], {
    Foreman: ['Lin Feng'],
    'Pipe layer': ['Amir Nazari', 'Du Wei'],
    'Steel fixer': ['Shen Yi'],
    Carpenter: ['Grace Mwangi'],
    Labourer: ['Ye Qing'],
  }),
  paving1: planTeam('Paving 1', [STABILIZED_BASE, ASPHALT_COURSE], {
    Foreman: ['Hu Jing'],
    'Paver driver': ['Andre Costa', 'Cheng Long'],
    'Roller driver': ['Yuan Bo', 'Hasan Ali'],
    Raker: ['Dong Mei', 'Su Ning', 'Tom Keane'],
  }),
  barriers1: planTeam('Barriers 1', [GUARDRAIL], {
    Foreman: ['Qin Hai'],
    'Rig operator': ['Mateo Cruz'],
    Fitter: ['Bai Lu', 'Arjun Rao', 'Ren Jie'],
  }),
};
