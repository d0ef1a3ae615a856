export const starterProcesses = {
  items: {
    axisOffset: 'Axis offset',
    barSpacing: 'Main bar spacing',
    cageSize: 'Cage size',
    centerLine: 'Centre line offset',
    compaction: 'Compaction',
    cover: 'Concrete cover',
    crossfall: 'Crossfall',
    depth: 'Hole depth',
    diameter: 'Hole diameter',
    embedment: 'Post embedment',
    evenness: 'Evenness',
    flexuralStrength: 'Flexural strength',
    height: 'Height',
    inclination: 'Inclination',
    invertLevel: 'Invert level',
    jointStep: 'Joint step (pipes up to 1 m)',
    lateralOffset: 'Lateral offset',
    length: 'Length',
    level: 'Level',
    position: 'Pile position',
    postPlumb: 'Post plumb',
    postSpacing: 'Post spacing',
    railHeight: 'Rail height',
    sectionSize: 'Section size',
    sediment: 'Sediment thickness',
    slabAndWalls: 'Top slab and wall thickness',
    slabStep: 'Step between slabs',
    stirrupSpacing: 'Stirrup spacing',
    thermoplasticThickness: 'Thermoplastic thickness',
    thickness: 'Thickness',
    topLevel: 'Top level',
    verticality: 'Verticality',
    width: 'Width',
  },
  processes: {
    embankmentFill: {
      name: 'Embankment fill',
      method:
        'Mark a grid on the accepted layer and tip one load in each square. Spread the fill in level lifts, wider than the design edge, and grade it to drain. Bring it close to optimum moisture, then roll from the edges to the centre with overlapping passes. Test each lift before placing the next.',
      qualityRequirements:
        'Use only approved fill, with no topsoil, roots, frozen lumps or oversize stone. Keep different soils in separate lifts. The rolled surface must be firm and even, with no springy or loose patches.',
      safetyMeasures:
        'A signaller directs every reversing lorry. Keep people clear of rollers and graders, and keep plant back from the fill edge. Water the haul road against dust.',
      checkpoints: [
        'Layer below accepted and free of standing water',
        'Fill free of topsoil, roots and oversize stone',
        'Loose lift no thicker than approved',
        'Moisture close to optimum before rolling',
        'No springy, loose or rutted patches',
        'Temporary drainage in place',
      ],
      parameterNames: ['Fill source', 'Loose lift', 'Moisture content', 'Roller', 'Passes'],
    },
    stabilizedBase: {
      name: 'Cement-stabilised base',
      method:
        'Sweep and dampen the layer below, then set the side forms and guide wires. Mix at the plant, haul under covers and pave without stopping. Finish rolling before the cement starts to set. Cut each day’s joint back to a vertical face, cover the layer and keep it moist.',
      qualityRequirements:
        'Grading, cement and water must match the approved mix. Dig out segregated patches before rolling, and never correct a low spot with a thin skin. Cores must come out whole.',
      safetyMeasures:
        'Nobody stands between a reversing lorry and the paver. Stop and lock the augers before cleaning them. Wear gloves and eye protection against cement, and close the layer to traffic while it cures.',
      checkpoints: [
        'Layer below clean and damp',
        'Cement content matches the approved mix',
        'No segregation behind the paver',
        'Rolling finished before the initial set',
        'Joints cut vertical and tight',
        'Covered, kept moist and closed to traffic',
      ],
      parameterNames: [
        'Cement content',
        'Moisture content',
        'Loose-lay factor',
        'Paving speed',
        'Rolling sequence',
        'Curing time',
      ],
    },
    pipeCulvert: {
      name: 'Pipe culvert',
      method:
        'Set out the axis, excavate and have the formation accepted. Place the bedding to the design fall. Lay the pipes from the outlet upstream, each bearing along its whole length, and seal the joints. Backfill both sides together in thin layers.',
      qualityRequirements:
        'Reject cracked pipes and pipes with exposed steel. The invert must fall steadily and hold no water. Joints must not leak, and settlement joints must line up with the pipe joints.',
      safetyMeasures:
        'Slope or shore the trench and keep spoil back from its edge. Nobody stands under a slung pipe. Keep heavy plant off the culvert until it has its design cover.',
      checkpoints: [
        'Formation dry and bearing capacity confirmed',
        'Pipes free of cracks and exposed steel',
        'Pipes bear evenly on the bedding',
        'Joints sealed all round',
        'Invert falls to the outlet without ponding',
        'Backfill raised evenly on both sides',
      ],
      parameterNames: ['Pipe diameter', 'Bedding', 'Joint seal', 'Backfill lift', 'Compactor'],
    },
    boxCulvert: {
      name: 'Box culvert',
      method:
        'Blind the accepted formation. Cast the base slab with its kickers, then the walls and top slab, one bay between settlement joints at a time. Roughen and clean each construction joint. Raise the concrete evenly in both walls, and backfill both sides together once it has its strength.',
      qualityRequirements:
        'Settlement joints run straight through the whole section, with the waterstop centred and unbroken. Concrete must be dense, with no honeycombing, exposed steel or seepage.',
      safetyMeasures:
        'Inspect the falsework before each pour and watch it throughout. Fence the excavation and provide a fixed ladder. Strike the top slab’s props only on the engineer’s instruction.',
      checkpoints: [
        'Formation dry and bearing capacity confirmed',
        'Formwork tight, clean and braced',
        'Waterstops centred and undamaged',
        'Construction joints roughened and clean',
        'No honeycombing or exposed steel',
        'Waterproofing complete before backfill',
      ],
      parameterNames: [
        'Concrete grade',
        'Slump',
        'Pour layer depth',
        'Time to striking',
        'Curing method',
      ],
    },
    guardrail: {
      name: 'W-beam guardrail',
      method:
        'Locate buried services and set out the posts from the nearest structure. Drive each post to a string line, checking plumb as it goes down. Fit the blocks and rails, lapped in the direction of traffic. Line up the whole run before tightening the bolts.',
      qualityRequirements:
        'Never cut a post to reach its level, and never flame-cut or re-drill a rail on site. The coating must be unbroken, the line smooth, and the terminals and transitions as drawn.',
      safetyMeasures:
        'Set up signs and cones before work starts, and wear high-visibility clothing. Keep hands clear of the hammer and wear ear protection. Leave no bare rail end facing traffic overnight.',
      checkpoints: [
        'Buried services located and marked',
        'Posts uncut and their heads undamaged',
        'Rails lapped in the direction of traffic',
        'All bolts fitted and tightened',
        'Coating free of damage',
        'Terminals and transitions as drawn',
      ],
      parameterNames: ['Post length', 'Post driver', 'Rail thickness', 'Bolt torque'],
    },
    roadMarking: {
      name: 'Road marking',
      method:
        'Sweep the dry surface and pre-mark the lines. Apply primer and let it dry. Melt the thermoplastic within the maker’s temperature range and run a test strip on a plate. Lay at a steady speed, dropping the glass beads while the line is hot.',
      qualityRequirements:
        'Lines must be true, with sharp edges and no blisters, cracks or drips. Beads must be evenly spread and firmly held. Leave drainage gaps in continuous lines where drawn.',
      safetyMeasures:
        'Work inside a signed lane closure. Wear heat-resistant gloves and a face shield at the melter. Keep gas cylinders upright, with an extinguisher at hand.',
      checkpoints: [
        'Surface clean and dry',
        'Primer even and dry',
        'Edges sharp, with no blisters or cracks',
        'Glass beads evenly spread',
        'Drainage gaps left as drawn',
      ],
      parameterNames: ['Material temperature', 'Surface temperature', 'Laying speed', 'Bead rate'],
    },
    asphaltCourse: {
      name: 'Asphalt course',
      method:
        'Clean the layer below and let the tack coat break. Check the temperature of every load. Pave at a steady speed, with enough lorries waiting to avoid a stop. Roll close behind the paver from the low edge to the high one, and stagger the joints from those below.',
      qualityRequirements:
        'Reject loads that are cold, overheated or poorly coated. Don’t pave in rain or on a wet surface. The mat must be uniform, with no segregation, bleeding, cracks or roller marks.',
      safetyMeasures:
        'A signaller backs each lorry to the paver. Wear heat-resistant boots and gloves, and stay out from between the rollers. Provide shade and drinking water in hot weather.',
      checkpoints: [
        'Surface clean and dry, tack coat even',
        'Temperature of every load recorded',
        'No segregation, bleeding or cracks',
        'Joints tight, level and staggered',
        'No roller marks after the final pass',
        'Closed to traffic until cool',
      ],
      parameterNames: [
        'Mix type',
        'Laying temperature',
        'Loose-lay factor',
        'Paving speed',
        'Rolling sequence',
        'Final rolling temperature',
      ],
    },
    concretePavement: {
      name: 'Concrete pavement',
      method:
        'Fix the forms or guide wires and dampen the base. Secure the dowels and tie bars. Spread, vibrate and finish the concrete in one continuous run, then texture it and start curing at once. Saw the joints as soon as the edges no longer ravel, and seal them after curing.',
      qualityRequirements:
        'Add no water on site. Dowels must lie parallel to the surface and the centre line. Slabs must have no cracks, broken corners or scaling. Cast test beams on every shift.',
      safetyMeasures:
        'Run vibrators and saws from protected circuits, with cables off wet ground. Keep blade guards fitted, and wear eye and ear protection. Fence off fresh slabs.',
      checkpoints: [
        'Base sound, clean and damp',
        'Dowels and tie bars aligned and fixed',
        'Test beams cast and labelled',
        'Texture uniform across the slab',
        'Joints sawn straight and in time',
        'No cracks, broken corners or scaling',
      ],
      parameterNames: ['Mix reference', 'Slump', 'Paving speed', 'Time to sawing', 'Curing method'],
    },
    boredPile: {
      name: 'Bored pile',
      method:
        'Set out the pile, sink the casing and centre the rig. Keep the slurry above groundwater while drilling, and log the strata. Clean the hole, lower the cage and clean it again. Concrete by tremie without a break, keeping the pipe buried, and cast above the cut-off level.',
      qualityRequirements:
        'The founding stratum must agree with the ground investigation. Measure the sediment just before concreting. The first charge must bury the tremie, and the finished pile must pass its integrity test.',
      safetyMeasures:
        'Cover open holes and fence the slurry pits. Stand the rig and crane on firm, level ground. Keep everyone outside the slewing radius and from under the cage.',
      checkpoints: [
        'Casing centred and stable',
        'Founding stratum agrees with the design',
        'Slurry tested after cleaning',
        'Cage spliced, centred and held down',
        'Test tubes sealed and filled with water',
        'Tremie tested for leaks',
      ],
      parameterNames: [
        'Drilling rig',
        'Slurry density',
        'Slump',
        'First charge volume',
        'Tremie embedment',
      ],
    },
    rebarInstallation: {
      name: 'Rebar installation',
      method:
        'Check the bars against the schedule, then cut and bend them cold. Mark the spacing or use a jig, and tie the intersections firmly. Stagger the splices. Fix spacers on every formed face and turn the tie wire ends inwards.',
      qualityRequirements:
        'Grade, diameter and number of bars must be as drawn. Bars must be free of loose rust, oil and mud. Welds and couplers need a passed test, and the cage must not move during the pour.',
      safetyMeasures:
        'Cap projecting bars and brace tall cages. Lift bundles with two slings, never by their ties. Welding needs a permit, a screen and an extinguisher.',
      checkpoints: [
        'Grade, diameter and number as drawn',
        'Bars free of loose rust, oil and mud',
        'Splices staggered and of full length',
        'Welds and couplers tested',
        'Spacers fixed on every face',
        'Cast-in items in position',
      ],
      parameterNames: [
        'Steel grade',
        'Splice type',
        'Lap or weld length',
        'Spacers per square metre',
      ],
    },
    pierColumn: {
      name: 'Pier column',
      method:
        'Roughen and clean the top of the footing, and set out the column’s centre. Erect the cleaned, oiled forms, plumb them in two directions and guy them. Place the concrete through a drop pipe in even layers, vibrating each into the one below. Wrap the column after striking and keep it moist.',
      qualityRequirements:
        'Form joints must not leak or leave steps. Check plumb again during the pour. The surface must be dense and even in colour. Repair nothing before the supervisor has seen it.',
      safetyMeasures:
        'Work from a guarded platform reached by a stair tower, and clip on at height. Keep the area below closed. Stop lifting forms in strong wind.',
      checkpoints: [
        'Joint with the footing roughened and clean',
        'Formwork joints tight and clean',
        'Forms plumbed and guyed',
        'Cover spacers in place',
        'Surface free of honeycombing',
        'Wrapped and kept moist after striking',
      ],
      parameterNames: [
        'Concrete grade',
        'Slump',
        'Pour layer depth',
        'Release agent',
        'Time to striking',
      ],
    },
    precastBeam: {
      name: 'Precast beam',
      method:
        'Check the casting bed and its camber. Fix the cage and ducts to their coordinates and close the forms. Cast from one end in sloping layers, with extra care at the anchorages. Cure, stress the tendons in the design order once the concrete has its strength, and grout promptly.',
      qualityRequirements:
        'Ducts must be smooth, sealed and clear. Use calibrated jacks and check the force against the elongation. Grout must fill every duct. Mark each beam with its number and casting date.',
      safetyMeasures:
        'Nobody stands behind a jack during stressing: set up shields at both ends. Lift only at the design points, and prop stored beams against overturning.',
      checkpoints: [
        'Casting bed clean and camber set',
        'Ducts fixed in position and sealed',
        'Concrete dense at the anchorages',
        'Strength confirmed before stressing',
        'Ducts fully grouted',
        'Beam marked and stored on its bearing points',
      ],
      parameterNames: [
        'Concrete grade',
        'Slump',
        'Curing method',
        'Strength at stressing',
        'Jacking force',
        'Grout pressure',
      ],
    },
  },
};
